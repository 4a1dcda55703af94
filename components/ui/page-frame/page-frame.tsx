import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size } from '@/constants/metrics';
import { useScreenEdges } from '@/hooks/use-screen-edges.hook';
import { ActionRow } from '../action-row/action-row';
import { Overlay } from '../overlay/overlay';
import type { FrameProps } from '../overlay/overlay.types';
import { TitleBar } from '../title-bar/title-bar';
import { useStyles } from './page-frame.styles';

/** A page that covers the tabs. Open for as long as it is mounted. */
export function PageFrame({ title, onClose, actions, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, keyboard } = useScreenEdges();
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <TitleBar title={title} onClose={onClose} />
        </View>
        <KeyboardAwareScrollView
          bottomOffset={size.keyboardClearance}
          // The overlay already ends at the keyboard.
          extraKeyboardSpace={-keyboard}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
        <ActionRow pinned>{actions}</ActionRow>
      </View>
    </Overlay>
  );
}

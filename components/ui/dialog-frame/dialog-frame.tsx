import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { space } from '@/constants/metrics';
import { useScreenEdges } from '@/hooks/use-screen-edges.hook';
import { ActionRow } from '../action-row/action-row';
import { Overlay } from '../overlay/overlay';
import type { FrameProps } from '../overlay/overlay.types';
import { TitleBar } from '../title-bar/title-bar';
import { useStyles } from './dialog-frame.styles';

/** Open for as long as it is mounted. */
export function DialogFrame({ title, onClose, actions, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, keyboard } = useScreenEdges();
  // On iOS a percentage would be of the dialog's own height, and cut off its last line.
  const maxHeight = useWindowDimensions().height - top - bottom - keyboard - space.xl;
  return (
    <Overlay title={title} onClose={onClose}>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, { maxHeight }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <TitleBar title={title} />
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ActionRow>{actions}</ActionRow>
        </View>
      </Dialog>
    </Overlay>
  );
}

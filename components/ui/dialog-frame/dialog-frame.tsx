import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { ActionRow } from '../action-row/action-row';
import { Overlay } from '../overlay/overlay';
import type { FrameProps } from '../overlay/overlay.types';
import { TitleBar } from '../title-bar/title-bar';
import { useStyles } from './dialog-frame.styles';

/** Open for as long as it is mounted. */
export function DialogFrame({ title, onClose, actions, children }: FrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose}>
      <Dialog visible onDismiss={onClose} style={styles.dialog}>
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

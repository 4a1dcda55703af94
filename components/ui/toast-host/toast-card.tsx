import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { Tappable } from '../tappable/tappable';
import { useStyles } from './toast-card.styles';
import type { ToastContent } from './toast-host.types';

export function ToastCard({
  tone,
  title,
  detail,
  onUndo,
  onDone,
}: ToastContent & { onDone: () => void }): ReactNode {
  const styles = useStyles();
  const undo = (): void => {
    onDone();
    onUndo?.();
  };

  return (
    <View role="alert" style={[styles.card, !onUndo && styles.untouchable]}>
      {tone === 'done' ? (
        <Icon name="checkmark-circle" color="toastAccent" />
      ) : (
        <Icon name="alert-circle" color="toastAlert" />
      )}
      <View style={styles.words}>
        <AppText variant="strong" color="onToast">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="help" color="onToast">
            {detail}
          </AppText>
        )}
      </View>
      {onUndo && (
        // Not cancelable, or the library takes over any tap that slips by a few points.
        <Tappable cancelable={false} label="Undo" style={styles.undo} onPress={undo}>
          <AppText variant="strong" color="toastAccent">
            Undo
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

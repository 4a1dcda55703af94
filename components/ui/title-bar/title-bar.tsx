import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/app-text';
import { IconAction } from '../icon-action/icon-action';
import { useStyles } from './title-bar.styles';

export function TitleBar({ title, onClose }: { title: string; onClose?: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      {onClose && (
        <IconAction
          label="Close"
          icon="close"
          color="quiet"
          onPress={onClose}
          style={styles.close}
        />
      )}
    </View>
  );
}

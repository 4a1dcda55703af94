import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { useStyles } from './notice.styles';

export function Notice({ text, testID }: { text: string; testID?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="warning" color="warning" size="sm" />
      <AppText variant="label" color="warning" testID={testID} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { Icon, type IconName } from '@/components/ui/icon/icon';
import { useStyles } from './guide.styles';

const TIPS: readonly [IconName, string][] = [
  ['create-outline', "On Messages, fill in the job's details once."],
  [
    'copy-outline',
    'At each stage, tap the copy icon and paste. Tap the title to read the message first.',
  ],
  ['refresh', 'Clear the inputs for the next customer, or add a job to serve two at once.'],
  [
    'albums-outline',
    'For other work, add a platform, inputs and scripts, then arrange them on Workflow.',
  ],
];

export function Guide(): ReactNode {
  const styles = useStyles();
  return TIPS.map(([icon, text]) => (
    <View key={icon} style={styles.tip}>
      <Icon name={icon} />
      <AppText variant="help" style={styles.text}>
        {text}
      </AppText>
    </View>
  ));
}

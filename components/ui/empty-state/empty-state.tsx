import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionButton } from '../action-button/action-button';
import type { ActionButtonProps } from '../action-button/action-button.types';
import { AppText } from '../app-text/app-text';
import { Icon, type IconName } from '../icon/icon';
import { useStyles } from './empty-state.styles';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  help: string;
  action?: ActionButtonProps;
}

export function EmptyState({ icon, title, help, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View style={styles.badge}>
        <Icon name={icon} size="xl" />
      </View>
      <View style={styles.words}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.centred}>
          {title}
        </AppText>
        <AppText color="quiet" style={styles.centred}>
          {help}
        </AppText>
      </View>
      {action && <ActionButton large {...action} />}
    </ScrollView>
  );
}

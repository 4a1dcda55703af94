import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../app-text/app-text';
import { Icon, type IconName } from '../icon/icon';
import { useStyles } from './page-header.styles';

interface PageHeaderProps {
  icon: IconName;
  title: string;
  help: string;
  /** A search field or a selector, which stays in view with the header. */
  children?: ReactNode;
}

export function PageHeader({ icon, title, help, children }: PageHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Icon name={icon} size="lg" />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      <AppText variant="help" color="quiet">
        {help}
      </AppText>
      {children && <View style={styles.tool}>{children}</View>}
    </View>
  );
}

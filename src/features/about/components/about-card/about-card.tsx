import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TitleBar } from '@/components/ui/title-bar/title-bar';
import { useStyles } from './about-card.styles';

export function AboutCard({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <TitleBar title={title} />
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { useTabs } from '@/src/config/use-tabs.hook';

export function NoPlatforms({ title }: { title: string }): ReactNode {
  const tabs = useTabs();
  return (
    <EmptyState
      icon="albums-outline"
      title={title}
      help="A platform holds the messages for one kind of job, such as deliveries or pet care."
      action={{ label: 'Create a platform', onPress: () => tabs.navigate('Platforms') }}
    />
  );
}

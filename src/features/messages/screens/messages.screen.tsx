import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { useTabs } from '@/src/config/use-tabs.hook';
import { activePlatform } from '@/src/domains/platforms/platform.rules';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { PlatformMessages } from '../components/platform-messages';

export function MessagesScreen(): ReactNode {
  const tabs = useTabs();
  const platform = useLibrary(activePlatform);

  if (!platform) {
    return (
      <EmptyState
        icon="albums-outline"
        title="Nothing to send yet"
        help="A platform holds the messages for one kind of job, such as deliveries or pet care."
        action={{ label: 'Create a platform', onPress: () => tabs.navigate('Platforms') }}
      />
    );
  }
  return <PlatformMessages key={platform.id} platform={platform} />;
}

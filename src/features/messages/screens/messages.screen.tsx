import type { ReactNode } from 'react';
import { NoPlatforms } from '@/src/domains/platforms/components/no-platforms';
import { activePlatform } from '@/src/domains/platforms/platform.rules';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { PlatformMessages } from '../components/platform-messages';

export function MessagesScreen(): ReactNode {
  const platform = useLibrary(activePlatform);
  if (!platform) return <NoPlatforms title="Nothing to send yet" />;
  return <PlatformMessages key={platform.id} platform={platform} />;
}

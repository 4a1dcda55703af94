import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { PageHeader } from '@/components/ui/page-header/page-header';
import type { TabParams } from '@/src/config/tabs';
import { NoPlatforms } from '@/src/domains/platforms/components/no-platforms';
import { activePlatform } from '@/src/domains/platforms/platform.rules';
import { useLibrary } from '@/src/domains/store/use-library.hook';
import { PlatformSelector } from '../components/platform-selector/platform-selector';
import { WorkflowEditor } from '../components/workflow-editor';

/** Starts on the active platform. Choosing another here leaves Messages on the job in hand. */
export function WorkflowScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Workflow'>): ReactNode {
  const active = useLibrary(activePlatform);
  const chosen = useLibrary(({ platforms }) =>
    platforms.find(({ id }) => id === route.params?.platformId),
  );
  const platform = chosen ?? active;

  useEffect(() => navigation.setParams({ platformId: active?.id }), [navigation, active?.id]);

  return (
    <>
      <PageHeader icon="list" title="Workflow" help="Hold to drag. Swipe left to delete.">
        {platform && (
          <PlatformSelector
            platform={platform}
            onSelect={(platformId) => navigation.setParams({ platformId })}
          />
        )}
      </PageHeader>
      {platform ? (
        <WorkflowEditor key={platform.id} platformId={platform.id} />
      ) : (
        <NoPlatforms title="Nothing to arrange yet" />
      )}
    </>
  );
}

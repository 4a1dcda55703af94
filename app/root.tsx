import type { ReactNode } from 'react';
import { CrashGuard } from '@/components/ui/crash-guard/crash-guard';
import { LaunchGate } from '@/src/features/launch';
import type { Services } from '@/src/infrastructure/services';
import { Providers } from './providers';
import { TabNavigator } from './tab-navigator';

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <Providers services={services}>
      <LaunchGate>
        <CrashGuard>
          <TabNavigator />
        </CrashGuard>
      </LaunchGate>
    </Providers>
  );
}

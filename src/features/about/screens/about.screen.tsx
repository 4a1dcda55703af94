import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ActionButton } from '@/components/ui/action-button/action-button';
import { AppText } from '@/components/ui/app-text/app-text';
import { catchSecondTap } from '@/components/ui/double-tap-shield/double-tap-shield';
import { PageHeader } from '@/components/ui/page-header/page-header';
import { SUPPORT_EMAIL } from '@/src/config/support';
import { activePlatform } from '@/src/domains/platforms/platform.rules';
import { addStarterSet } from '@/src/domains/starter-set/starter-set.rules';
import { useLibraryStore } from '@/src/domains/store/use-library.hook';
import { useServices } from '@/src/infrastructure/services';
import { AboutCard } from '../components/about-card/about-card';
import { Guide } from '../components/guide/guide';
import { useWriteToSupport } from '../hooks/use-write-to-support.hook';

export function AboutScreen(): ReactNode {
  const store = useLibraryStore();
  const { toasts } = useServices();
  const writeToSupport = useWriteToSupport();

  async function restore(): Promise<void> {
    catchSecondTap();
    const { saved } = await store.getState().save(addStarterSet);
    if (!saved) return;
    const name = activePlatform(store.getState().library)?.name;
    toasts.show({
      tone: 'done',
      title: 'Starter set restored',
      detail: `"${name}" is now on Messages.`,
    });
  }

  return (
    <>
      <PageHeader
        icon="information-circle"
        title="About"
        help={`Tellstep, version ${Constants.expoConfig?.version}`}
      />
      <ScrollView>
        <AboutCard title="How it works">
          <Guide />
        </AboutCard>
        <AboutCard title="Write to us">
          <AppText variant="help" color="quiet">
            With a question, an idea or something that went wrong.
          </AppText>
          <AppText selectable variant="strong">
            {SUPPORT_EMAIL}
          </AppText>
          <ActionButton
            label="Send feedback"
            icon="mail-outline"
            onPress={() => writeToSupport('Tellstep feedback')}
          />
          <ActionButton
            label="Get help with a workflow"
            icon="help-buoy-outline"
            kind="tinted"
            onPress={() => writeToSupport('Help building a Tellstep workflow')}
          />
        </AboutCard>
        <AboutCard title="Starter set">
          <AppText variant="help" color="quiet">
            Adds a fresh copy of the delivery workflow. Nothing of yours is changed.
          </AppText>
          <ActionButton
            label="Restore starter set"
            icon="bicycle-outline"
            kind="tinted"
            onPress={restore}
          />
        </AboutCard>
      </ScrollView>
    </>
  );
}

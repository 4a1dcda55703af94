import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button/action-button';
import { AppText } from '@/components/ui/app-text/app-text';
import { catchSecondTap } from '@/components/ui/double-tap-shield/double-tap-shield';
import { Icon } from '@/components/ui/icon/icon';
import { Tappable } from '@/components/ui/tappable/tappable';
import { addJob } from '@/src/domains/jobs/job.rules';
import type { Platform } from '@/src/domains/library/library.types';
import { PlatformPicker } from '@/src/domains/platforms/components/platform-picker';
import { activatePlatform } from '@/src/domains/platforms/platform.rules';
import { useSave } from '@/src/domains/store/use-library.hook';
import { useSessionAccess } from '../../hooks/use-session.hook';
import { useStyles } from './messages-header.styles';

interface MessagesHeaderProps {
  platform: Platform;
  /** Without it, "Add job" is not offered. */
  onJobAdded?: () => void;
}

export function MessagesHeader({ platform, onJobAdded }: MessagesHeaderProps): ReactNode {
  const styles = useStyles();
  const save = useSave();
  const session = useSessionAccess();
  const [isPicking, setIsPicking] = useState(false);

  async function openJob(): Promise<void> {
    catchSecondTap();
    if (await session.save(addJob)) onJobAdded?.();
  }

  return (
    <View style={styles.header}>
      <Tappable
        label={`Platform: ${platform.name}`}
        style={styles.picker}
        onPress={() => setIsPicking(true)}
      >
        <Icon name="chatbubbles" size="lg" />
        <AppText variant="title" numberOfLines={2} style={styles.name}>
          {platform.name}
        </AppText>
        <Icon name="chevron-down" color="quiet" size="sm" />
      </Tappable>
      {onJobAdded && (
        <ActionButton label="Add job" text="Job" icon="add" kind="plain" onPress={openJob} />
      )}
      {isPicking && (
        <PlatformPicker
          selectedId={platform.id}
          onPick={(id) => save((library) => activatePlatform(library, id))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

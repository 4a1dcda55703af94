import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import { Tappable } from '@/components/ui/tappable/tappable';
import type { Platform } from '@/src/domains/library/library.types';
import { PlatformPicker } from '@/src/domains/platforms/components/platform-picker';
import { useStyles } from './platform-selector.styles';

interface PlatformSelectorProps {
  platform: Platform;
  onSelect: (platformId: string) => void;
}

const LABEL = 'Editing Workflow For';

export function PlatformSelector({ platform, onSelect }: PlatformSelectorProps): ReactNode {
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Tappable
        label={`${LABEL}: ${platform.name}`}
        style={styles.selector}
        onPress={() => setIsPicking(true)}
      >
        <View style={styles.words}>
          <AppText variant="caption" color="quiet">
            {LABEL}
          </AppText>
          <AppText variant="strong" color="primary" numberOfLines={1}>
            {platform.name}
          </AppText>
        </View>
        <Icon name="chevron-down" size="sm" />
      </Tappable>
      {isPicking && (
        <PlatformPicker
          selectedId={platform.id}
          onPick={onSelect}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

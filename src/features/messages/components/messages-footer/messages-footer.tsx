import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button/action-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog/confirm-dialog';
import { Toggle } from '@/components/ui/toggle/toggle';
import { useIsNarrow } from '@/hooks/use-screen-size.hook';
import { clearJobs, toggleScripts } from '@/src/domains/jobs/job.rules';
import { useSession, useSessionAccess } from '../../hooks/use-session.hook';
import { useStyles } from './messages-footer.styles';

interface MessagesFooterProps {
  platformName: string;
  onCleared: () => void;
}

export function MessagesFooter({ platformName, onCleared }: MessagesFooterProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const session = useSessionAccess();
  const showScripts = useSession((current) => current.showScripts);
  const [isConfirming, setIsConfirming] = useState(false);

  async function clear(): Promise<void> {
    if (await session.save(clearJobs)) onCleared();
  }

  return (
    <View style={styles.footer}>
      <Toggle
        label="Show/Hide Scripts"
        value={showScripts}
        onToggle={() => session.save(toggleScripts)}
      />
      <ActionButton
        label="Clear inputs"
        icon={isNarrow ? undefined : 'refresh'}
        kind="plain"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear inputs?"
          lines={[
            `This empties every value typed for ${platformName}, in all its open jobs. Defaults and other platforms stay as they are.`,
          ]}
          confirmLabel="Clear"
          onConfirm={clear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

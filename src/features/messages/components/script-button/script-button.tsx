import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text/app-text';
import { IconAction } from '@/components/ui/icon-action/icon-action';
import { Icon } from '@/components/ui/icon/icon';
import { Tappable } from '@/components/ui/tappable/tappable';
import { currentJob } from '@/src/domains/jobs/session';
import { isStale } from '@/src/domains/jobs/staleness';
import { typedValue } from '@/src/domains/jobs/values';
import type { InputField, Script } from '@/src/domains/library/library.types';
import { listFirst } from '@/src/domains/library/text';
import { isFinished, type Gaps } from '@/src/domains/rendering/render';
import { useGaps, useMessage } from '../../hooks/use-message.hook';
import { useSend } from '../../hooks/use-send.hook';
import { useSession, useSessionAccess } from '../../hooks/use-session.hook';
import { MessageText } from '../message-text/message-text';
import { useStyles } from './script-button.styles';

interface ScriptButtonProps {
  script: Script;
  workflowInputs: readonly InputField[];
  onOpen: (script: Script) => void;
}

const TICK_LABEL = 'Used in this job';

function describeLack({ missing, unknown }: Gaps): string | undefined {
  if (missing.length > 0)
    return `needs ${listFirst(
      missing.map((input) => input.placeholder),
      2,
    )}`;
  return unknown.length > 0 ? 'has an unknown tag' : undefined;
}

function Preview({ script }: { script: Script }): ReactNode {
  const styles = useStyles();
  const message = useMessage(script);
  return (
    <MessageText
      testID="script-preview"
      message={message}
      variant="help"
      color="quiet"
      style={styles.preview}
    />
  );
}

export function ScriptButton({ script, workflowInputs, onOpen }: ScriptButtonProps): ReactNode {
  const styles = useStyles();
  const id = useId();
  const session = useSessionAccess();
  const gaps = useGaps(script);
  const { copy } = useSend(script);
  const [isTicked, showsPreview] = useSession(({ ticks, showScripts }) => [
    ticks?.includes(script.id) ?? false,
    showScripts,
  ]);
  const lack = describeLack(gaps);

  async function copyAtOnce(): Promise<void> {
    const job = currentJob(session.read());
    // With no field on the page, such a value could be the last customer's and nobody would know.
    const hasUnseenValue = gaps.used.some(
      (input) => !workflowInputs.includes(input) && typedValue(job.values, input.id),
    );
    const isSafe = isFinished(gaps) && !isStale(job) && !hasUnseenValue;
    if (!isSafe || !(await copy())) onOpen(script);
  }

  return (
    <View style={styles.card}>
      <View style={styles.buttons}>
        <Tappable
          label={script.buttonTitle}
          // Browsers read the first of these, and phones the second.
          aria-describedby={`${id}-tick ${id}-lack`}
          accessibilityHint={[isTicked && TICK_LABEL, lack].filter(Boolean).join(', ')}
          style={styles.open}
          onPress={() => onOpen(script)}
        >
          <View style={styles.heading}>
            <AppText variant="strong" style={styles.shrinking}>
              {script.buttonTitle}
            </AppText>
            {isTicked && (
              <View id={`${id}-tick`} role="img" aria-label={TICK_LABEL}>
                <Icon name="checkmark-circle" color="done" size="sm" />
              </View>
            )}
          </View>
          {lack && (
            <AppText id={`${id}-lack`} variant="caption" color="quiet" style={styles.shrinking}>
              {lack}
            </AppText>
          )}
        </Tappable>
        <IconAction
          label={`Copy ${script.buttonTitle}`}
          icon="copy-outline"
          style={styles.copy}
          onPress={copyAtOnce}
        />
      </View>
      {showsPreview && <Preview script={script} />}
    </View>
  );
}

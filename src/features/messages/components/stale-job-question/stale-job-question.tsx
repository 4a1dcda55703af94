import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/action-button/action-button';
import { ActionRow } from '@/components/ui/action-row/action-row';
import { AppText } from '@/components/ui/app-text/app-text';
import { useAnnouncement } from '@/hooks/use-announcement.hook';
import { startFresh, touchJob } from '@/src/domains/jobs/job.rules';
import { jobName } from '@/src/domains/jobs/values';
import type { InputField } from '@/src/domains/library/library.types';
import { useJobIsStale } from '../../hooks/use-job-is-stale.hook';
import { useSession, useSessionAccess } from '../../hooks/use-session.hook';
import { useStyles } from './stale-job-question.styles';

interface StaleJobQuestionProps {
  firstInput?: InputField;
  /** Drawn edge to edge, as one of the bars under the list. */
  pinned?: boolean;
  onFreshStart?: () => void;
}

export function StaleJobQuestion({
  firstInput,
  pinned,
  onFreshStart,
}: StaleJobQuestionProps): ReactNode {
  const styles = useStyles();
  const session = useSessionAccess();
  const isStale = useJobIsStale();
  const name = useSession((current) => isStale && jobName(current, firstInput));
  const question = isStale ? `Still ${name || 'the same job'}?` : undefined;
  useAnnouncement(question);
  if (!question) return null;

  async function beginAgain(): Promise<void> {
    if (await session.save(startFresh)) onFreshStart?.();
  }

  return (
    <View style={[styles.banner, !pinned && styles.rounded]}>
      <AppText role="alert" variant="heading" color="warning" style={styles.question}>
        {question}
      </AppText>
      <View style={styles.answers}>
        <ActionRow>
          <ActionButton
            large
            label="Yes"
            kind="outlined"
            grow={1}
            onPress={() => session.saveBehind(touchJob)}
          />
          <ActionButton large label="Start fresh" grow={1} onPress={beginAgain} />
        </ActionRow>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionRow } from '@/components/ui/action-row/action-row';
import { AppText } from '@/components/ui/app-text/app-text';
import { catchSecondTap } from '@/components/ui/double-tap-shield/double-tap-shield';
import { IconAction } from '@/components/ui/icon-action/icon-action';
import { Tappable } from '@/components/ui/tappable/tappable';
import { useTextScale } from '@/hooks/use-screen-size.hook';
import { finishJob, reopenJob, switchJob } from '@/src/domains/jobs/job.rules';
import { currentJob, openJobs } from '@/src/domains/jobs/session';
import { jobName } from '@/src/domains/jobs/values';
import type { InputField } from '@/src/domains/library/library.types';
import { useServices } from '@/src/infrastructure/services';
import { useSession, useSessionAccess } from '../../hooks/use-session.hook';
import { useStyles } from './job-switcher.styles';

interface JobTabProps {
  jobId: string;
  position: number;
  takesHalfRow: boolean;
  firstInput?: InputField;
}

// What a job needs to show about eight letters of its name.
const READABLE_WIDTH = 90;

function JobTab({ jobId, position, takesHalfRow, firstInput }: JobTabProps): ReactNode {
  const styles = useStyles();
  const { toasts } = useServices();
  const { read, save } = useSessionAccess();
  const isCurrent = useSession((session) => currentJob(session).id === jobId);
  const name = useSession((session) => jobName(openJobs(session)[position] ?? session, firstInput));
  const label = name || `Job ${position + 1}`;

  // Either action moves Finish, and can put it under the finger.
  function select(): void {
    catchSecondTap();
    void save((session) => switchJob(session, jobId));
  }

  async function finish(): Promise<void> {
    catchSecondTap();
    const job = currentJob(read());
    if (job.id !== jobId || !(await save((session) => finishJob(session, jobId)))) return;
    toasts.show({
      tone: 'done',
      title: `Finished ${label}`,
      onUndo: () => save((session) => reopenJob(session, job, position)),
    });
  }

  return (
    <View style={[styles.job, isCurrent && styles.currentJob, takesHalfRow && styles.halfRow]}>
      <Tappable label={label} selected={isCurrent} style={styles.name} onPress={select}>
        <AppText
          variant="label"
          color={isCurrent ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.text}
        >
          {label}
        </AppText>
      </Tappable>
      {isCurrent && (
        <IconAction label={`Finish ${label}`} icon="close" color="onPrimary" onPress={finish} />
      )}
    </View>
  );
}

export function JobSwitcher({ firstInput }: Pick<JobTabProps, 'firstInput'>): ReactNode {
  const jobIds = useSession((session) => openJobs(session).map((job) => job.id));
  const fitInARow = useWindowDimensions().width / (READABLE_WIDTH * useTextScale());
  if (jobIds.length < 2) return null;
  return (
    <ActionRow pinned>
      {jobIds.map((jobId, position) => (
        <JobTab
          key={jobId}
          jobId={jobId}
          position={position}
          takesHalfRow={jobIds.length > fitInARow}
          firstInput={firstInput}
        />
      ))}
    </ActionRow>
  );
}

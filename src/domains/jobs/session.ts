import type { Job, Library, Session } from '../library/library.types';
import { mapRecords } from '../library/records';

// A session that has only ever had one job stores no id for it.
const FIRST_JOB_ID = 'first';

export function sessionOf(library: Library, platformId: string): Session {
  const stored = library.session.find((session) => session.platformId === platformId);
  return stored ?? { platformId, values: {}, showScripts: false };
}

export function currentJob({ jobId, values, ticks, touchedAt }: Session): Job {
  return { id: jobId ?? FIRST_JOB_ID, values, ticks, touchedAt };
}

/** Every open job, in the order of the switcher. */
export function openJobs(session: Session): Job[] {
  const jobs = [...(session.otherJobs ?? [])];
  jobs.splice(session.jobPosition ?? 0, 0, currentJob(session));
  return jobs;
}

export function withJobs(session: Session, jobs: readonly Job[], current: Job): Session {
  return {
    ...session,
    jobId: current.id,
    values: current.values,
    ticks: current.ticks,
    touchedAt: current.touchedAt,
    jobPosition: jobs.findIndex((job) => job.id === current.id),
    otherJobs: jobs.filter((job) => job.id !== current.id),
  };
}

export type SessionEdit = (session: Session) => Session;

export function editSession(library: Library, platformId: string, edit: SessionEdit): Library {
  if (!library.platforms.some((platform) => platform.id === platformId)) return library;
  const before = sessionOf(library, platformId);
  const after = edit(before);
  if (after === before) return library;
  const session = library.session.includes(before)
    ? mapRecords(library.session, (each) => (each === before ? after : each))
    : [...library.session, after];
  return { ...library, session };
}

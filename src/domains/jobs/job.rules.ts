import type { Job, Session } from '../library/library.types';
import { MAX_COUNT, requireWithinLimit } from '../library/limits';
import { newId, timestamp, withoutId } from '../library/records';
import { currentJob, openJobs, withJobs } from './session';
import { isStale } from './staleness';
import { hasValues, typedValue, withValue } from './values';

function emptyJob(): Job {
  return { id: newId(), values: {} };
}

function mapJobs(session: Session, change: (job: Job) => Job): Session {
  const { id } = currentJob(session);
  const current = change(currentJob(session));
  const jobs = openJobs(session).map((job) => (job.id === id ? current : change(job)));
  return withJobs(session, jobs, current);
}

export function touchJob(session: Session): Session {
  return { ...session, touchedAt: timestamp() };
}

export function setValue(session: Session, inputId: string, value: string): Session {
  return touchJob({ ...session, values: withValue(session.values, inputId, value) });
}

/** Takes the job's id, because a share sheet can answer after the user has moved on. */
export function tickScript(session: Session, jobId: string, scriptId: string): Session {
  return mapJobs(session, (job) => {
    if (job.id !== jobId) return job;
    const ticks = [...new Set([...(job.ticks ?? []), scriptId])];
    // Copying is no answer to "Still Dana?": once asked, the question stays.
    return { ...job, ticks, touchedAt: isStale(job) ? job.touchedAt : timestamp() };
  });
}

export function startFresh(session: Session): Session {
  const { id } = currentJob(session);
  return mapJobs(session, (job) => (job.id === id ? emptyJob() : job));
}

export function clearJobs(session: Session): Session {
  return mapJobs(session, emptyJob);
}

export function dropValues(session: Session, inputId: string): Session {
  if (!openJobs(session).some((job) => typedValue(job.values, inputId))) return session;
  return mapJobs(session, (job) => ({ ...job, values: withValue(job.values, inputId, '') }));
}

export function toggleScripts(session: Session): Session {
  return { ...session, showScripts: !session.showScripts };
}

function openJob(session: Session, others: readonly Job[], job: Job, position: number): Session {
  const jobs = [...others];
  jobs.splice(position, 0, job);
  requireWithinLimit('jobs', jobs.length);
  return withJobs(session, jobs, job);
}

export function addJob(session: Session): Session {
  const others = openJobs(session);
  return openJob(session, others, emptyJob(), others.length);
}

/** Undoes a finish. At the limit, a job with nothing typed in it makes way. */
export function reopenJob(session: Session, job: Job, position: number): Session {
  const others = withoutId(openJobs(session), job.id);
  const spare = others.length === MAX_COUNT.jobs && others.findLast((other) => !hasValues(other));
  return openJob(session, spare ? withoutId(others, spare.id) : others, job, position);
}

export function switchJob(session: Session, jobId: string): Session {
  const jobs = openJobs(session);
  const next = jobs.find((job) => job.id === jobId);
  return next ? withJobs(session, jobs, next) : session;
}

/** The last open job cannot be finished, only cleared. */
export function finishJob(session: Session, jobId: string): Session {
  const jobs = withoutId(openJobs(session), jobId);
  const next = jobs.find((job) => job.id === currentJob(session).id) ?? jobs[0];
  return next ? withJobs(session, jobs, next) : session;
}

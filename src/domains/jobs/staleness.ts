import type { Job } from '../library/library.types';
import { hasValues } from './values';

const STALE_AFTER_MS = 30 * 60_000;

/** Whether the job's values may belong to an earlier customer. */
export function isStale(job: Job): boolean {
  if (!job.touchedAt) return false;
  // Measured both ways, so that setting the clock back does not make old values look fresh.
  const idleMs = Math.abs(Date.now() - Date.parse(job.touchedAt));
  return idleMs >= STALE_AFTER_MS && hasValues(job);
}

import type { InputField, Job } from '../library/library.types';
import { excerpt, UNSEEN_MARKS } from '../library/text';

const JOB_NAME_LENGTH = 60;
const BLANK = `[\\s${UNSEEN_MARKS}]`;
// The lookbehind keeps a long inner run of blanks from being scanned over and over.
const OUTER_BLANKS = new RegExp(`^${BLANK}+|(?<!${BLANK})${BLANK}+$`, 'g');

export type Values = Job['values'];

export function typedValue(values: Values, inputId: string): string {
  const value = values[inputId];
  // Ids are opaque, and one such as "constructor" would find something inherited.
  return typeof value === 'string' ? value : '';
}

/** Outer white space goes, and with it the invisible marks that a paste can bring along. */
export function trimValue(value: string): string {
  return value.replace(OUTER_BLANKS, '');
}

export function withValue(values: Values, inputId: string, value: string): Values {
  const changed = { ...values, [inputId]: value };
  if (value === '') delete changed[inputId];
  return changed;
}

export function hasValues(job: Job): boolean {
  return Object.values(job.values).some((value) => trimValue(value) !== '');
}

/** A job goes by what was typed into its workflow's first field. Empty until then. */
export function jobName({ values }: Pick<Job, 'values'>, firstInput?: InputField): string {
  return firstInput ? excerpt(trimValue(typedValue(values, firstInput.id)), JOB_NAME_LENGTH) : '';
}

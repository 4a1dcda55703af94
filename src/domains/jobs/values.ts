import type { InputField, Job } from '../library/library.types';
import { excerpt } from '../library/text';

const JOB_NAME_LENGTH = 60;

export type Values = Job['values'];

export function typedValue(values: Values, inputId: string): string {
  const value = values[inputId];
  // Ids are opaque, and one such as "constructor" would find something inherited.
  return typeof value === 'string' ? value : '';
}

export function withValue(values: Values, inputId: string, value: string): Values {
  const changed = { ...values, [inputId]: value };
  if (value === '') delete changed[inputId];
  return changed;
}

export function hasValues(job: Job): boolean {
  return Object.values(job.values).some((value) => value.trim() !== '');
}

/** A job goes by what was typed into its workflow's first field. Empty until then. */
export function jobName({ values }: Pick<Job, 'values'>, firstInput?: InputField): string {
  return firstInput ? excerpt(typedValue(values, firstInput.id).trim(), JOB_NAME_LENGTH) : '';
}

import { Refusal } from './refusal';
import { countCharacters, formatCount } from './text';

export const MAX_COUNT = {
  platforms: 50,
  inputs: 200,
  scripts: 500,
  items: 300,
  jobs: 4,
  choices: 8,
} as const;

export const MAX_LENGTH = {
  platformName: 40,
  placeholder: 30,
  buttonTitle: 40,
  content: 2000,
  sectionTitle: 30,
  value: 500,
} as const;

export type Counted = keyof typeof MAX_COUNT;

const COUNTED_NOUNS: Record<Counted, string> = {
  platforms: 'platforms',
  inputs: 'inputs',
  scripts: 'scripts',
  items: 'items in a workflow',
  jobs: 'open jobs',
  choices: 'quick picks',
};

export function countProblem(counted: Counted, count: number): string | undefined {
  const max = MAX_COUNT[counted];
  return count > max ? `The limit is ${max} ${COUNTED_NOUNS[counted]}.` : undefined;
}

export function requireWithinLimit(counted: Counted, count: number): void {
  const problem = countProblem(counted, count);
  if (problem) throw new Refusal(problem);
}

export function lengthProblem(text: string, max: number): string | undefined {
  return countCharacters(text) > max
    ? `Too long. The limit is ${formatCount(max)} characters.`
    : undefined;
}

export function requiredTextProblem(label: string, text: string, max: number): string | undefined {
  return text.trim() === '' ? `${label} is required.` : lengthProblem(text, max);
}

export function lengthCounter(text: string, max: number): string {
  return `${formatCount(countCharacters(text))} / ${formatCount(max)}`;
}

import { countCharacters, firstCharacters, UNSEEN_MARKS } from './text';

const UNSEEN = new RegExp(`[${UNSEEN_MARKS}]`, 'g');

/** A name as it is stored. */
export function tidyName(name: string): string {
  return name.replace(UNSEEN, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names are the same exactly when their keys are equal. */
export function nameKey(name: string): string {
  // Lower, then upper: either alone keeps some pairs apart, such as ß and ss.
  return tidyName(name.normalize('NFKC').toLowerCase().toUpperCase());
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.map(nameKey).includes(nameKey(name));
}

/** The first of "base suffix", "base suffix 2", … that is free, with the base cut to fit. */
export function freeName(
  base: string,
  suffix: string,
  taken: readonly string[],
  maxLength: number,
): string {
  for (let attempt = 1; ; attempt += 1) {
    const ending = attempt === 1 ? suffix : `${suffix} ${attempt}`;
    const name = tidyName(firstCharacters(base, maxLength - countCharacters(ending)) + ending);
    if (!includesName(taken, name)) return name;
  }
}

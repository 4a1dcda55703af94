import type { Script } from '../library/library.types';
import { searchBy } from '../library/search';
import { excerpt } from '../library/text';

const MORE_THAN_A_LINE = 90;

export const searchScripts = searchBy<Script>(
  (script) => `${script.buttonTitle} ${script.content}`,
);

export function openingWords(script: Script): string {
  return excerpt(script.content, MORE_THAN_A_LINE);
}

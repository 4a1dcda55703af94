import { MAX_LENGTH, requiredTextProblem } from '../library/limits';

const FORBIDDEN = /[^\p{L}\p{M}\p{Nd} ]/u;

/** Why a tidied name cannot be a placeholder, whatever other inputs exist. */
export function placeholderProblem(name: string): string | undefined {
  const [forbidden] = FORBIDDEN.exec(name) ?? [];
  if (!forbidden) return requiredTextProblem('Placeholder', name, MAX_LENGTH.placeholder);
  const culprit = /\p{C}/u.test(forbidden) ? 'invisible characters' : `"${forbidden}"`;
  return `Use only letters, digits and spaces, not ${culprit}.`;
}

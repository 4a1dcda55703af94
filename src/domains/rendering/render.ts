import { placeholderProblem } from '../inputs/placeholder';
import { trimValue, typedValue, type Values } from '../jobs/values';
import type { InputField } from '../library/library.types';
import { includesName, tidyName } from '../library/names';
import { findInput, tokenise } from './tags';

interface MessagePart {
  kind: 'plain' | 'value' | 'missing' | 'unknown';
  text: string;
}

export interface Gaps {
  /** Inputs with neither a value nor a default, each once. */
  missing: InputField[];
  /** Names in braces that match no input but look as if they were meant to, each once. */
  unknown: string[];
}

export interface Message extends Gaps {
  text: string;
  parts: MessagePart[];
}

/** A name that an input could have, but for the punctuation of "Pet's name" or "ETA_min". */
function looksLikeTag(name: string): boolean {
  return !placeholderProblem(name.replace(/['’_\-.,#?/]/g, ''));
}

export function renderScript(
  content: string,
  inputs: readonly InputField[],
  values: Values,
): Message {
  const missing = new Set<InputField>();
  const unknown: string[] = [];

  const parts = tokenise(content).map(({ text, name }): MessagePart => {
    if (!name) return { kind: 'plain', text };

    const input = findInput(inputs, name);
    if (input) {
      const value = trimValue(typedValue(values, input.id)) || trimValue(input.defaultValue ?? '');
      if (value) return { kind: 'value', text: value };
      missing.add(input);
      return { kind: 'missing', text };
    }

    const tidied = tidyName(name);
    if (!looksLikeTag(tidied)) return { kind: 'plain', text };
    if (!includesName(unknown, tidied)) unknown.push(tidied);
    return { kind: 'unknown', text };
  });

  return { text: parts.map((part) => part.text).join(''), parts, missing: [...missing], unknown };
}

export function isFinished({ missing, unknown }: Gaps): boolean {
  return missing.length === 0 && unknown.length === 0;
}

export function unknownTagWarning(name: string): string {
  return `No input named "${name}"`;
}

import type { InputField } from '../library/library.types';
import { nameKey } from '../library/names';

const BRACED = /(\{[^{}]*\})/;

/** A run of plain text, or a pair of braces with the `name` between them. */
interface Token {
  text: string;
  name?: string;
}

export function tokenise(content: string): Token[] {
  return content
    .split(BRACED)
    .map((text, index): Token => (index % 2 ? { text, name: text.slice(1, -1) } : { text }))
    .filter((token) => token.text !== '');
}

export function tagOf(placeholder: string): string {
  return `{${placeholder}}`;
}

// Every script on screen looks its tags up on each key, so each list of inputs is indexed once.
const indexes = new WeakMap<readonly InputField[], Map<string, InputField>>();

export function findInput(inputs: readonly InputField[], name: string): InputField | undefined {
  let index = indexes.get(inputs);
  if (!index) {
    index = new Map(inputs.map((input) => [nameKey(input.placeholder), input]));
    indexes.set(inputs, index);
  }
  return index.get(nameKey(name));
}

export function inputsUsedBy(content: string, inputs: readonly InputField[]): InputField[] {
  const used = tokenise(content).flatMap(({ name }) => (name && findInput(inputs, name)) || []);
  return [...new Set(used)];
}

export function renameTag(content: string, from: string, to: string): string {
  const key = nameKey(from);
  return tokenise(content)
    .map(({ text, name }) => (name && nameKey(name) === key ? tagOf(to) : text))
    .join('');
}

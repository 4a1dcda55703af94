const span = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => String.fromCodePoint(first + index));

const LATIN = span(0x61, 26);
const CYRILLIC = span(0x430, 32);
const HAN = span(0x4e00, 2000);
const FOUR_BYTE_HAN = span(0x20000, 2000);

// A placeholder takes only letters, so names have characters of their own.
const ALPHABETS = {
  ascii: { text: LATIN, names: LATIN, spaced: true },
  cyrillic: { text: CYRILLIC, names: CYRILLIC, spaced: true },
  chinese: { text: HAN, names: HAN, spaced: false },
  emoji: { text: span(0x1f600, 64), names: FOUR_BYTE_HAN, spaced: false },
  // JSON spells each of these with six bytes, the most that a character can take.
  control: { text: span(0x0e, 14), names: FOUR_BYTE_HAN, spaced: false },
};

export type Alphabet = keyof typeof ALPHABETS;

/** Numbers, ids and word-like text that depend only on the seed. Lengths count code points. */
export function seededText(seed: number, alphabet: Alphabet) {
  const { text, names, spaced } = ALPHABETS[alphabet];
  const { floor, imul } = Math;
  const usedNames = new Set<string>();
  let state = seed;

  function below(bound: number) {
    state = (imul(state, 1664525) + 1013904223) >>> 0;
    return floor((state / 0x1_0000_0000) * bound);
  }

  const pick = <T>(list: readonly T[]) => list[below(list.length)] as T;

  function shuffled<T>(list: readonly T[]) {
    const left = [...list];
    return list.flatMap(() => left.splice(below(left.length), 1));
  }

  function words(length: number, characters = text) {
    const written: string[] = [];
    let nextSpace = 2 + below(7);
    while (written.length < length) {
      const isSpace = spaced && written.length === nextSpace && nextSpace < length - 1;
      written.push(isSpace ? ' ' : pick(characters));
      if (isSpace) nextSpace += 3 + below(7);
    }
    return written.join('');
  }

  function uniqueName(length: number): string {
    const name = words(length, names);
    if (usedNames.has(name)) return uniqueName(length);
    usedNames.add(name);
    return name.replace(/^./u, (first) => first.toUpperCase());
  }

  const hex = () => below(0x10000).toString(16).padStart(4, '0');
  const id = () =>
    `${hex()}${hex()}-${hex()}-4${hex().slice(1)}-8${hex().slice(1)}-${hex()}${hex()}${hex()}`;

  return { below, pick, shuffled, words, uniqueName, id };
}

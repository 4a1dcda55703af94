import * as fc from 'fast-check';
import { freeName, nameKey, tidyName } from './names';

test.each([
  ['case', 'Pool', 'pOOL'],
  ['outer white space', 'Pool', ' \tPool\n'],
  ['inner white space', 'Pet care', 'Pet \u00A0 care'],
  ['composed and decomposed accents', 'Caf\u00E9', 'CAFE\u0301'],
  ['sharp s', 'Straße', 'STRASSE'],
  ['final sigma', 'οδός', 'ΟΔΌΣ'],
  ['full-width letters', 'ETA', 'ＥＴＡ'],
  ['a pasted zero-width space', 'Pool', '\u200EPool\u200B'],
])('names that differ in %s are the same', (_, one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

test.each([
  ['Pena', 'Peña'],
  ['Pet care', 'Petcare'],
])('%s and %s are different names', (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});

test('a name is the same as its stored form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(nameKey(tidyName(name))).toBe(nameKey(name));
    }),
  );
});

test('a free name counts up and cuts its base between characters', () => {
  expect(freeName('Pool', ' copy', ['Pool'], 40)).toBe('Pool copy');
  expect(freeName('Pool', ' copy', ['POOL COPY'], 40)).toBe('Pool copy 2');
  expect(freeName('🐕'.repeat(40), ' copy', [], 40)).toBe(`${'🐕'.repeat(35)} copy`);
});

import * as fc from 'fast-check';
import { buildLibrary } from '@/test/helpers/build-library';
import { renderScript } from './render';
import { renameTag } from './tags';

const inputsNamed = (names) => buildLibrary(names.map((input) => ({ input }))).inputs;

function render(script, values) {
  const { text, missing, unknown } = renderScript(script, inputsNamed(Object.keys(values)), values);
  return { text, missing: missing.map((input) => input.placeholder), unknown };
}

test.each([
  [
    'a value is not a replacement pattern',
    'Pay {Sum}',
    { Sum: "$$9 $& $' $1" },
    "Pay $$9 $& $' $1",
  ],
  ['a value is not rendered again', '{A}, {B}', { A: 'not {B}', B: '7' }, 'not {B}, 7'],
  [
    'every spelling of a tag is filled',
    '{Pet Name} {PET  name} { pet name }',
    { 'Pet Name': 'Rex' },
    'Rex Rex Rex',
  ],
  [
    'stray braces stay beside a tag',
    '{{Flat}} }{ {Flat} {} { }',
    { Flat: '2A' },
    '{2A} }{ 2A {} { }',
  ],
  ['text stays text', 'At {Shop}', { Shop: `Al's "B&Q" <back>` }, `At Al's "B&Q" <back>`],
  ['a value loses its outer space only', '{Who}!', { Who: ' Zoë  van Dijk ' }, 'Zoë  van Dijk!'],
  ['line breaks and spaces are kept', ' Hi\n\n  Bye\n', {}, ' Hi\n\n  Bye\n'],
  ['an accent matches however it is encoded', '{Cafe\u0301}', { 'Caf\u00E9': 'Luna' }, 'Luna'],
  ['braces that could be no placeholder pass', '{"a":1} {:-)}', {}, '{"a":1} {:-)}'],
])('%s', (_, script, values, text) => {
  expect(render(script, values)).toEqual({ text, missing: [], unknown: [] });
});

test('a blank value is missing, listed once, and its tags stay as written', () => {
  expect(render('{Who} { who }', { Who: ' \u200B\n' })).toEqual({
    text: '{Who} { who }',
    missing: ['Who'],
    unknown: [],
  });
});

test('a mistyped tag is literal, and pointed out once', () => {
  const script = '{Pte Name} {pte name} {Pet_Name} {Pet’s name}';
  expect(render(script, { 'Pet Name': 'Rex' })).toEqual({
    text: script,
    missing: [],
    unknown: ['Pte Name', 'Pet_Name', 'Pet’s name'],
  });
});

test('a default serves only while there is no value', () => {
  const { inputs } = buildLibrary([{ input: 'Shop', defaultValue: 'the shop' }]);
  const texts = [{}, { Shop: ' ' }, { Shop: 'Luna' }].map(
    (values) => renderScript('{Shop}', inputs, values).text,
  );
  expect(texts).toEqual(['the shop', 'the shop', 'Luna']);
});

test('an id that every object inherits is no value', () => {
  expect(renderScript('{constructor}', inputsNamed(['constructor']), {}).missing).toHaveLength(1);
});

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
const filledText = anyText.filter((text) => text.trim() !== '');
const anyScript = fc
  .array(fc.oneof(anyText, fc.constantFrom('{Who}', '{ WHO}', '{When}', '{', '}')))
  .map((pieces) => pieces.join(''));

test('text between tags is copied exactly, and each tag becomes its trimmed value', () => {
  const plain = anyText.map((text) => text.replace(/[{}]/g, ''));
  fc.assert(
    fc.property(fc.array(plain), filledText, (runs, Who) => {
      expect(render(runs.join('{Who}'), { Who }).text).toBe(runs.join(Who.trim()));
    }),
  );
});

test('with no values, any script comes out unchanged', () => {
  fc.assert(
    fc.property(anyScript, (script) => {
      expect(render(script, { Who: '', When: '' }).text).toBe(script);
    }),
  );
});

test('renaming an input and its tags changes no message', () => {
  fc.assert(
    fc.property(anyScript, filledText, (script, value) => {
      const renamed = render(renameTag(script, 'Who', 'Client name'), { 'Client name': value });
      expect(renamed.text).toBe(render(script, { Who: value }).text);
    }),
  );
});

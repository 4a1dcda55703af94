import * as v from 'valibot';
import * as schemas from '@/src/domains/library/library.schema';
import { nameKey } from '@/src/domains/library/names';
import { countCharacters } from '@/src/domains/library/text';
import { generateLibrary } from './generate-library';

const typical = generateLibrary({ sessions: 'typical' });
const largest = generateLibrary({
  alphabet: 'emoji',
  sessions: 'full',
  texts: 'longest',
  inputsPerWorkflow: 200,
});

const distinct = (list) => [...new Set(list)];
const lengths = (texts) => distinct(distinct(texts).map(countCharacters));

test('the seed decides the library', () => {
  expect(generateLibrary({ sessions: 'typical' }).session).toEqual(typical.session);
  expect(generateLibrary({ seed: 2 }).platforms).not.toEqual(typical.platforms);
});

describe.each([
  ['a typical library', typical, 40],
  ['the largest library', largest, 200],
])('%s', (_, { platforms, inputs, scripts, workflowItems, session, meta }, inputsPerWorkflow) => {
  test('matches the stored schemas', () => {
    expect(v.is(v.array(schemas.platformSchema), platforms)).toBe(true);
    expect(v.is(v.array(schemas.inputSchema), inputs)).toBe(true);
    expect(v.is(v.array(schemas.scriptSchema), scripts)).toBe(true);
    expect(v.is(v.array(schemas.workflowItemSchema), workflowItems)).toBe(true);
    expect(v.is(v.array(schemas.sessionSchema), session)).toBe(true);
    expect(v.is(schemas.metaSchema, meta)).toBe(true);
  });

  test('has as many unique names and ids as the limits allow', () => {
    const records = [...platforms, ...inputs, ...scripts, ...workflowItems];

    expect(distinct(platforms.map(({ name }) => nameKey(name)))).toHaveLength(50);
    expect(distinct(inputs.map(({ placeholder }) => nameKey(placeholder)))).toHaveLength(200);
    expect(distinct(scripts.map(({ buttonTitle }) => nameKey(buttonTitle)))).toHaveLength(500);
    expect(distinct(records.map(({ id }) => id))).toHaveLength(50 + 200 + 500 + 50 * 300);
  });

  test('uses the tags of its inputs and no others', () => {
    const tags = distinct(scripts.flatMap(({ content }) => content.match(/\{.*?\}/g)));

    expect(tags.sort()).toEqual(inputs.map(({ placeholder }) => `{${placeholder}}`).sort());
    expect(tags.join('')).toMatch(/^[{}\p{L} ]+$/u);
  });

  test('starts each workflow with a section, an input and a script that uses it', () => {
    for (const platform of platforms) {
      const items = workflowItems.filter(({ platformId }) => platformId === platform.id);
      const shown = items.filter(({ kind }) => kind === 'input').map(({ refId }) => refId);
      const { placeholder } = inputs.find(({ id }) => id === items[1].refId);

      expect(items[0].kind).toBe('section');
      expect(scripts.find(({ id }) => id === items[2].refId).content).toContain(`{${placeholder}}`);
      expect(shown).toHaveLength(inputsPerWorkflow);
      expect(distinct(shown)).toHaveLength(inputsPerWorkflow);
    }
  });
});

test('the largest library has every text at its limit', () => {
  const jobs = largest.session.flatMap((session) => [session, ...session.otherJobs]);
  const values = jobs.flatMap((job) => Object.values(job.values));
  const presets = largest.inputs.flatMap((input) => [input.defaultValue, ...input.choices]);

  expect([values.length, presets.length]).toEqual([50 * 4 * 200, 200 * 9]);
  expect(lengths([...values, ...presets])).toEqual([500]);
  expect(lengths(largest.scripts.map(({ content }) => content))).toEqual([2000]);
  expect(lengths(largest.inputs.map(({ placeholder }) => placeholder))).toEqual([30]);
});

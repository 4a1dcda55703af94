import { buildLibrary } from '@/test/helpers/build-library';
import { EMPTY_LIBRARY } from '../library/empty-library';
import { renderScript } from '../rendering/render';
import { inputsUsedBy } from '../rendering/tags';
import { stepsOf } from '../workflows/workflow';
import { addStarterSet } from './starter-set.rules';

const library = addStarterSet(EMPTY_LIBRARY);
const { inputs, scripts } = library;
const steps = stepsOf(library, library.meta.activePlatformId);

const LONGISH = {
  'Customer Name': 'Christopher',
  'ETA minutes': '10-15',
  'Drop Spot': 'back porch steps',
  Store: 'Golden Dragon Kitchen',
  'Wait minutes': '10-15',
  Item: 'unsweetened oat milk',
  Substitute: 'unsweetened almond milk',
  'My Name': 'Alexandra',
  'My Vehicle': 'silver hatchback',
};
const valuesFor = (some) =>
  Object.fromEntries(some.map(({ id, placeholder }) => [id, LONGISH[placeholder]]));

test('the stages hold their fields and buttons in the order of a delivery', () => {
  const outline = steps.map(
    ({ kind, title }) =>
      ({ section: `\n${title}:`, input: ` {${title}}`, script: ` [${title}]` })[kind],
  );
  expect(outline.join('').trim().split('\n')).toEqual([
    "Every order: {Customer Name} {ETA minutes} [On my way] [I'm outside] {Drop Spot} [Dropped off]",
    'Pickup: {Store} [Heading to the store] {Wait minutes} [Order not ready yet] [Still waiting] [Being remade] [Store is closed] [Bag is sealed]',
    'Shopping: [Starting to shop] {Item} [Sold out, your choice?] {Substitute} [Offer a swap] [No reply, swapped] [No reply, left out] [Checking out soon]',
    'On the road: [One stop before you] [Traffic delay] [Bad weather] [Outside light please] [Change address in the app]',
    "Finding you: [Need gate code] [Which unit?] [Can't find the address] [Loose dog] [Meet me at my vehicle]",
    'Hand-over: [Have your PIN ready] [No answer, timer running] [Timer ended, see photo] [Problem with the order]',
    "Alcohol: [Have your ID ready] [No answer, can't leave it] [Can't hand it over]",
    'About me: {My Name} {My Vehicle}',
  ]);
});

test('only what is true of every order has a default, and every record is marked as a seed', () => {
  expect(inputs.flatMap((input) => input.defaultValue ?? [])).toEqual(['the store', 'your driver']);
  expect([...library.platforms, ...inputs, ...scripts].filter((each) => !each.isSeed)).toEqual([]);
});

test("each of a job's fields sits just above the first button that needs it", () => {
  for (const input of inputs.filter(({ placeholder }) => !placeholder.startsWith('My '))) {
    const below = steps
      .slice(steps.findIndex((step) => step.input === input))
      .find((step) => step.script);
    const firstToNeed = scripts.find(({ content }) =>
      inputsUsedBy(content, inputs).includes(input),
    );
    expect(below.script).toBe(firstToNeed);
  }
});

test.each(scripts)(
  '"$buttonTitle" is one plain SMS, with typed values and with defaults',
  ({ content }) => {
    for (const typed of [inputs, inputs.filter((input) => !input.defaultValue)]) {
      const { text } = renderScript(content, inputs, valuesFor(typed));
      expect(text).toMatch(/^[ -z]{1,160}$/);
      expect(text).toMatch(/^[A-Z][^.!?]+[.!?]( [A-Z][^.!?]+[.!?])?$/);
      expect(text).not.toMatch(
        /\b(tips?|rat(e|ing)|stars?|refund|doordash|uber|grubhub|instacart)\b/i,
      );
      expect(text).not.toMatch(/\b(the the|minutes)\b|your driver.*your driver|(text|send).*PIN/i);
    }
    expect(content).not.toMatch(/\d/);
  },
);

test('restoring adds a new active platform and reuses an input of the same name untouched', () => {
  const own = buildLibrary([
    { input: 'customer  NAME', defaultValue: 'there' },
    { script: 'Mine' },
  ]);
  const twice = addStarterSet(addStarterSet(own));
  expect(twice.platforms.map(({ name }) => name)).toEqual([
    'Pool',
    'Gig Delivery',
    'Gig Delivery 2',
  ]);
  expect(twice.meta.activePlatformId).toBe(twice.platforms[2].id);
  expect(twice.inputs).toHaveLength(inputs.length);
  expect(stepsOf(twice, twice.platforms[2].id)[1].input).toBe(own.inputs[0]);
  expect(new Set(twice.scripts.map(({ id }) => id)).size).toBe(1 + 2 * scripts.length);
});

test.each([
  ['input', 200 - inputs.length, 'The limit is 200 inputs.'],
  ['script', 500 - scripts.length, 'The limit is 500 scripts.'],
])('restoring fits exactly up to the %s limit, and names it past that', (kind, room, message) => {
  const holding = (length) =>
    buildLibrary(
      Array.from({ length }, (_, index) => ({ [kind]: `N${index}`, inWorkflow: false })),
    );
  expect(addStarterSet(holding(room)).platforms).toHaveLength(2);
  expect(() => addStarterSet(holding(room + 1))).toThrow(message);
});

import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from './fakes/memory-storage';
import version1 from './fixtures/library-v1.json';
import { openStore } from './helpers/open-store';
import { renderApp, tap } from './helpers/render-app';

// A fixture is what a release really stored. Never edit one: every later release must open it.
const storageOf = (fixture) =>
  Object.assign(createMemoryStorage(), { data: new Map(Object.entries(fixture)) });

test('a version 1 library opens with every record', async () => {
  const { state, library } = await openStore(storageOf(version1));
  expect(state().damaged).toEqual([]);
  for (const name of ['platforms', 'inputs', 'scripts', 'workflowItems', 'session']) {
    expect(library()[name]).toMatchObject(JSON.parse(version1[`tw.v1.${name}`]));
  }
});

test('a version 1 library gives the messages of its edits and its two open jobs', async () => {
  jest.useFakeTimers({ now: new Date('2030-01-01') });
  const { clipboard } = await renderApp({ storage: storageOf(version1) });
  await tap('Yes', "Copy I'm outside", 'Priya', 'Yes');
  expect(screen.getByLabelText('Used in this job')).toBeOnTheScreen();
  await tap('Copy On my way', 'Platform: Gig Delivery', 'Pool', 'Yes', 'Copy All clean');
  expect(clipboard.copied).toEqual([
    "¡Hola Tom!\nI'm outside 🛵",
    "Hi Priya, I have your order and I'm on my way. See you in about 5 min.",
    'The pool is done, Mrs Okafor. Sam',
  ]);
});

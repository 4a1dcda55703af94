import { screen } from '@testing-library/react-native';
import * as rendering from '@/src/domains/rendering/render';
import { createMemoryStorage } from '@/test/fakes/memory-storage';
import { greetingLibrary } from '@/test/helpers/build-library';
import { button, field, fill, renderApp, tap } from '@/test/helpers/render-app';

function damagedStorage() {
  const storage = createMemoryStorage(greetingLibrary());
  storage.data.set('tw.v1.scripts', '[{"id":');
  return storage;
}

test('a failed read writes nothing, and "Try again" opens the library', async () => {
  const storage = Object.assign(createMemoryStorage(greetingLibrary()), { failingReads: true });
  await renderApp({ storage });
  await tap('Try again');
  storage.failingReads = false;
  await tap('Try again');
  expect(button('Greet')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

test.each([
  ['Carry on', 'Platform: Pool'],
  ['Restore starter set', 'Platform: Gig Delivery'],
])('damage is named, and "%s" leads to a working app', async (choice, picker) => {
  await renderApp({ storage: damagedStorage() });
  expect(screen.getByText('These could not be read in full: scripts.')).toBeOnTheScreen();
  await tap(choice);
  expect(button(picker)).toBeOnTheScreen();
  expect(field('Customer Name')).toBeOnTheScreen();
});

test("a newer release's library asks for an update", async () => {
  await renderApp({ library: { meta: { schemaVersion: 2 } } });
  expect(screen.getByText('Update Tellstep')).toBeOnTheScreen();
});

test('a crash in a screen offers to try again, with the data untouched', async () => {
  const { storage, clipboard } = await renderApp({ library: greetingLibrary() });
  const report = jest.spyOn(console, 'error').mockImplementation();
  const fault = jest.spyOn(rendering, 'renderScript').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await fill({ 'Customer Name': 'Dana' });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(storage.writes).toEqual([['tw.v1.session']]);

  fault.mockRestore();
  report.mockRestore();
  await tap('Try again', 'Copy Greet');
  expect(clipboard.copied).toEqual(['Hi Dana']);
});

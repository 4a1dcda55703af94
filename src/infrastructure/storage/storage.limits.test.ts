import { FakeAndroid, STOCK_DATABASE_SIZE_MB } from '@/test/fakes/android-storage';
import { FakeBrowser } from '@/test/fakes/browser-storage';
import { FakeIos } from '@/test/fakes/ios-storage';
import { generateLibrary, libraryEntries } from '@/test/helpers/generate-library';
import { protect } from './protect';

const launch = (device) => protect(device.launch(), device.os);

// Names the keys, since a failed comparison of the texts would print megabytes.
async function keysThatDiffer(storage, entries) {
  const values = await Promise.all(entries.map(([key]) => storage.get(key)));
  return entries.filter(([, value], index) => value !== values[index]).map(([key]) => key);
}

const largestEntries = (alphabet) =>
  libraryEntries(generateLibrary({ alphabet, sessions: 'full', texts: 'longest' }));

const library = generateLibrary();
const entries = libraryEntries(library);

describe.each(['ascii', 'cyrillic', 'chinese', 'emoji'])(
  'a library at every limit, in %s characters',
  (alphabet) => {
    let largest;
    beforeAll(() => {
      largest = largestEntries(alphabet);
    });
    afterAll(() => {
      largest = undefined;
    });

    test('saves and opens again on iOS', async () => {
      const phone = new FakeIos();
      await launch(phone).multiSet(largest);

      expect(await keysThatDiffer(launch(phone), largest)).toEqual([]);
    });

    test('saves and opens again on Android, in rows under 1 MB', async () => {
      const phone = new FakeAndroid();
      await launch(phone).multiSet(largest);
      const rowSizes = [...phone.rows.values()].map((row) => row.bytes);

      expect(await keysThatDiffer(launch(phone), largest)).toEqual([]);
      expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
    });
  },
);

test("Android's cap holds the largest possible library and a backup of all of it", async () => {
  const phone = new FakeAndroid();
  const largest = largestEntries('control');
  const backups = largest.map(([, json], index) => [`tw.v1.backup.${index}`, json]);
  await launch(phone).multiSet([...backups, ...largest]);

  expect(phone.bytes).toBeGreaterThan(250_000_000);
  expect(await keysThatDiffer(launch(phone), largest)).toEqual([]);
});

describe('with every count at its limit', () => {
  test('Android without pieces saves what it cannot read', async () => {
    const bare = new FakeAndroid().launch();
    await bare.multiSet(entries);

    await expect(bare.get('tw.v1.workflowItems')).rejects.toThrow('Row too big');
  });

  test('Android without the raised cap runs out of room', async () => {
    const storage = launch(new FakeAndroid(STOCK_DATABASE_SIZE_MB));
    const chinese = libraryEntries(generateLibrary({ alphabet: 'chinese', texts: 'longest' }));

    await expect(storage.multiSet(chinese)).rejects.toThrow('full');
  });

  test('iOS brings the whole library back from the journal after a kill', async () => {
    const phone = new FakeIos();
    await launch(phone).multiSet(entries);
    phone.faults.follow({ 5: 'kill' });
    const emptied = entries.map(([key]) => [key, '[]']);

    await expect(launch(phone).multiSet(emptied)).rejects.toThrow('Killed');
    expect(await keysThatDiffer(phone.launch(), entries)).toContain('tw.v1.scripts');
    expect(await keysThatDiffer(launch(phone), entries)).toEqual([]);
  });

  describe('a browser', () => {
    const { inputs, scripts, workflowItems } = library;
    let browser;
    beforeEach(() => {
      browser = new FakeBrowser();
      return launch(browser).multiSet(entries);
    });

    test.each([
      ['the items', { workflowItems: workflowItems.slice(1) }],
      ['the inputs and scripts', { inputs: inputs.slice(1), scripts: scripts.slice(1) }],
    ])('saves a change to %s in the real keys', async (_, documents) => {
      const change = libraryEntries(documents);
      await launch(browser).multiSet(change);

      expect(await keysThatDiffer(browser.launch(), change)).toEqual([]);
    });

    test('rejects a change whose journal does not fit, and keeps the library', async () => {
      const change = libraryEntries({ scripts: [], workflowItems: workflowItems.slice(1) });

      await expect(launch(browser).multiSet(change)).rejects.toThrow('Quota');
      expect(await keysThatDiffer(launch(browser), entries)).toEqual([]);
    });
  });
});

import { FakeBrowser } from '@/test/fakes/browser-storage';
import { protect } from './protect';
import { JOURNAL_KEY } from './with-journal';

const launch = (browser) => protect(browser.launch(), 'web');

function browserWith(items) {
  const browser = new FakeBrowser();
  Object.entries(items).forEach(([key, value]) => browser.items.set(key, value));
  return browser;
}

async function browserKilledMidSave() {
  const browser = browserWith({ a: 'old', b: 'old' });
  browser.faults.follow({ 2: 'kill' });
  await expect(launch(browser).multiSet(Object.entries({ a: 'new', b: 'new' }))).rejects.toThrow();
  expect(Object.fromEntries(browser.items)).toMatchObject({ a: 'new', b: 'old' });
  browser.faults.follow({});
  return browser;
}

afterEach(() => jest.useRealTimers());

test('a change to one key is one write, with no timer and no spare quota', async () => {
  jest.useFakeTimers();
  const browser = browserWith({ session: 'old' });
  browser.quota = browser.used;
  await launch(browser).multiSet([['session', 'new']]);

  expect(browser.faults.steps).toBe(1);
  expect([...browser.items]).toEqual([['session', 'new']]);
});

test('at any quota the real keys hold all of a change or none, and the journal is empty', async () => {
  const before = { shrinks: 's'.repeat(2000), grows: 'g', last: 'l' };
  const after = { shrinks: 'S', grows: 'G'.repeat(2500), added: 'A', last: 'L'.repeat(1500) };
  const outcomes = new Set();

  for (let room = 0; room <= 6000; room += 50) {
    const browser = browserWith(before);
    browser.quota = browser.used + room;
    const [{ status }] = await Promise.allSettled([
      launch(browser).multiSet(Object.entries(after)),
    ]);
    const { [JOURNAL_KEY]: journal = '[]', ...documents } = Object.fromEntries(browser.items);
    outcomes.add(status);

    expect(documents).toEqual(status === 'fulfilled' ? after : before);
    expect(JSON.parse(journal)).toEqual([]);
  }
  expect([...outcomes]).toEqual(['rejected', 'fulfilled']);
});

test('reading after a kill gives the old values and writes nothing', async () => {
  const browser = await browserKilledMidSave();
  const storage = launch(browser);

  expect(await Promise.all([storage.get('a'), storage.get('b')])).toEqual(['old', 'old']);
  expect(browser.faults.steps).toBe(0);
});

test('a journal that cannot be read fails the read, and is read again on the next try', async () => {
  const browser = await browserKilledMidSave();
  const storage = launch(browser);
  browser.faults.failNextRead.add(JOURNAL_KEY);

  await expect(storage.get('a')).rejects.toThrow('SecurityError');
  expect(await storage.get('a')).toBe('old');
});

test.each(['[["a","cut', '{"a":"b"}', '[["a",1]]'])(
  'the damaged journal %s does not lock the library',
  async (journal) => {
    const storage = launch(browserWith({ a: 'old', [JOURNAL_KEY]: journal }));
    expect(await storage.get('a')).toBe('old');

    await storage.multiSet(Object.entries({ a: 'new', b: 'new' }));
    expect(await storage.get('a')).toBe('new');
  },
);

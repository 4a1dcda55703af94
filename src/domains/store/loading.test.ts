import { createMemoryStorage } from '@/test/fakes/memory-storage';
import { greetingLibrary } from '@/test/helpers/build-library';
import { openStore } from '@/test/helpers/open-store';
import { addPlatform } from '../platforms/platform.rules';
import { DOCUMENT_NAMES } from './documents';

const backupsIn = ({ data }) =>
  [...data].filter(([key]) => /^tw\.v1\.backup\.\d+$/.test(key)).map(([, raw]) => raw);

function storageWith(rawDocuments) {
  const storage = createMemoryStorage(greetingLibrary());
  for (const [name, raw] of Object.entries(rawDocuments)) storage.data.set(`tw.v1.${name}`, raw);
  return storage;
}

test('the first launch seeds in one write, and the second writes nothing', async () => {
  const first = await openStore();
  const second = await openStore(first.storage);
  expect(first.storage.writes).toHaveLength(1);
  expect(second.library()).toEqual(first.library());
  expect(second.library().platforms).toMatchObject([{ name: 'Gig Delivery' }]);
});

test('an emptied library stays empty', async () => {
  const { library } = await openStore(createMemoryStorage({ meta: greetingLibrary().meta }));
  expect(library().platforms).toEqual([]);
});

test('records are not seeded over when the meta document is lost', async () => {
  const { meta: _, ...records } = greetingLibrary();
  const { library, storage } = await openStore(createMemoryStorage(records));
  expect(library()).toMatchObject(records);
  expect(storage.writes).toEqual([['tw.v1.meta']]);
});

describe.each(DOCUMENT_NAMES)('a damaged %s document', (name) => {
  test.each(['[{"id":', '{"a":1}', 'null', '[7]'])(
    '%s is backed up once, and the rest loads',
    async (raw) => {
      const { state, library, storage } = await openStore(storageWith({ [name]: raw }));
      const { [name]: _, ...healthy } = greetingLibrary();
      expect(state().damaged).toEqual([name]);
      expect(library()).toMatchObject(healthy);

      const again = await openStore(storage);
      expect(again.state().damaged).toEqual([]);
      expect(again.library()).toEqual(library());
      expect(backupsIn(storage)).toEqual([raw]);
    },
  );
});

test('the healthy records of a damaged document load, and each document has its own backup', async () => {
  const { scripts } = greetingLibrary();
  const raw = JSON.stringify([{ id: 'bad', content: 5 }, ...scripts, ...scripts]);
  const { library, storage } = await openStore(storageWith({ scripts: raw, session: '?' }));
  expect(library().scripts).toEqual(scripts);
  expect(backupsIn(storage)).toEqual([raw, '?']);
});

test('damaged text is not overwritten until its backup is written', async () => {
  const storage = storageWith({ platforms: 'oops' });
  storage.failNextWrite();
  const { save } = await openStore(storage);
  expect(storage.data.get('tw.v1.platforms')).toBe('oops');
  await save((library) => addPlatform(library, 'Pets'));
  expect(backupsIn(storage)).toEqual(['oops']);
});

test('a library from a newer release is never written to', async () => {
  const { state, storage, save } = await openStore(
    storageWith({ meta: '{"schemaVersion":2}', scripts: '{}' }),
  );
  await save((library) => addPlatform(library, 'Pets'));
  expect(state().status).toBe('newer');
  expect(storage.writes).toEqual([]);
});

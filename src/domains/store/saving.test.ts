import { createMemoryStorage } from '@/test/fakes/memory-storage';
import { greetingLibrary } from '@/test/helpers/build-library';
import { openStore } from '@/test/helpers/open-store';
import { updateInput } from '../inputs/input.rules';
import { addJob, clearJobs, setValue } from '../jobs/job.rules';
import { editSession, openJobs } from '../jobs/session';
import { addPlatform } from '../platforms/platform.rules';

const NAME = 'Customer Name';
const idle = () => new Promise((resolve) => setTimeout(resolve));
const namesIn = ([session]) => openJobs(session).map((job) => job.values[NAME]);
const rename = (library) =>
  updateInput(library, NAME, { placeholder: 'Client', defaultValue: '', choices: '' });

async function open() {
  const store = await openStore(createMemoryStorage(greetingLibrary()));
  const type = (text) => store.saveBehind('Pool', (session) => setValue(session, NAME, text));
  return { ...store, type };
}

test('a change is one multiSet of the documents that it touched', async () => {
  const { storage, save } = await open();
  await save(rename);
  expect(storage.writes).toEqual([['tw.v1.inputs', 'tw.v1.scripts']]);
});

test('a failed change is not shown, and does not ride along with the next', async () => {
  const { storage, save, library, toasts } = await open();
  storage.failNextWrite();
  const results = await Promise.all([save(rename), save((each) => addPlatform(each, 'Pets'))]);
  expect(results.map(({ saved }) => saved)).toEqual([false, true]);
  expect(toasts).toEqual(["Couldn't save"]);
  expect(library().scripts).toEqual(greetingLibrary().scripts);
  expect(storage.document('scripts')).toEqual(greetingLibrary().scripts);
});

test('typing never waits, writes only the session, and merges waiting writes', async () => {
  const { storage, type, library } = await open();
  const release = storage.holdWrites();
  for (const text of ['D', 'Da', 'Dan', 'Dana']) {
    type(text);
    expect(namesIn(library().session)).toEqual([text]);
    await idle();
  }
  release();
  await idle();
  expect(storage.writes).toEqual([['tw.v1.session'], ['tw.v1.session']]);
  expect(namesIn(storage.document('session'))).toEqual(['Dana']);
});

test('when typing cannot be saved the text stays, one toast shows, and the next change tries again', async () => {
  const { storage, type, save, library, toasts } = await open();
  storage.failNextWrite(2);
  for (const text of ['D', 'Da']) {
    type(text);
    await idle();
  }
  expect(toasts).toEqual(["Couldn't save"]);
  expect(namesIn(library().session)).toEqual(['Da']);
  expect(storage.document('session')).toEqual([]);
  await save((each) => addPlatform(each, 'Pets'));
  expect(namesIn(storage.document('session'))).toEqual(['Da']);
});

test.each([
  ['a rename', rename, ['Dana']],
  ['a new job', (library) => editSession(library, 'Pool', addJob), ['Dana', undefined]],
  ['a clear', (library) => editSession(library, 'Pool', clearJobs), [undefined]],
])('a key typed while %s is being saved counts as typed before it', async (_, edit, names) => {
  const { storage, type, save, library } = await open();
  type('Dan');
  await idle();
  const release = storage.holdWrites();
  void save(edit);
  await idle();
  type('Dana');
  release();
  await idle();
  expect(namesIn(library().session)).toEqual(names);
  expect(storage.document('session')).toEqual(library().session);
});

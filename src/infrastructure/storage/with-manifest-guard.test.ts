import { FakeIos, MANIFEST_FILE } from '@/test/fakes/ios-storage';
import { protect } from './protect';

const SCRIPTS = 'script '.repeat(200);

const launch = (phone) => protect(phone.launch(), 'ios');

async function phoneThatFailsToRead(file) {
  const phone = new FakeIos();
  await phone.launch().multiSet([['scripts', SCRIPTS]]);
  phone.faults.failNextRead.add(file);
  return phone;
}

test('bare iOS loses a document for good after one failed read', async () => {
  const phone = await phoneThatFailsToRead('scripts');
  const bare = phone.launch();

  await expect(bare.get('scripts')).rejects.toThrow('Failed to read');
  expect(await bare.get('scripts')).toBeNull();
  await bare.multiSet([['meta', '{}']]);
  expect(await phone.launch().get('scripts')).toBeNull();
});

test('after a failed read of a document every call rejects, and a restart finds it', async () => {
  const phone = await phoneThatFailsToRead('scripts');
  const storage = launch(phone);

  await expect(storage.get('scripts')).rejects.toThrow('Failed to read');
  await expect(storage.get('scripts')).rejects.toThrow('Failed to read');
  await expect(storage.multiSet([['meta', '{}']])).rejects.toThrow('Failed to read');
  expect(await launch(phone).get('scripts')).toBe(SCRIPTS);
});

test('rolling back a killed save does not drop a document that failed to read', async () => {
  const phone = await phoneThatFailsToRead('scripts');
  phone.faults.follow({ 3: 'kill' });
  await expect(launch(phone).multiSet([['meta', '{}']])).rejects.toThrow('Killed');
  const storage = launch(phone);

  await expect(storage.get('scripts')).rejects.toThrow('Failed to read');
  await expect(storage.multiSet([['meta', '{}']])).rejects.toThrow('Failed to read');
  expect(await launch(phone).get('scripts')).toBe(SCRIPTS);
});

test('a failed read of the manifest can be tried again', async () => {
  const storage = launch(await phoneThatFailsToRead(MANIFEST_FILE));

  await expect(storage.get('scripts')).rejects.toThrow('Failed to read');
  expect(await storage.get('scripts')).toBe(SCRIPTS);
});

test('a typed key costs three file writes: the journal, the value and the empty journal', async () => {
  const phone = new FakeIos();
  const storage = launch(phone);
  await storage.multiSet([['session', 'Dan']]);
  phone.faults.follow({});
  await storage.multiSet([['session', 'Dana']]);

  expect(phone.faults.steps).toBe(3);
});

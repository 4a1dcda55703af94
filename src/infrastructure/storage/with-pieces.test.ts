import { FakeAndroid } from '@/test/fakes/android-storage';
import { PIECE_LENGTH, withPieces } from './with-pieces';

const LONG = JSON.stringify('x'.repeat(PIECE_LENGTH * 3));

let phone;
const launch = () => withPieces(phone.launch());

beforeEach(() => {
  phone = new FakeAndroid();
});

test('a value up to the length of a piece is stored as it is', async () => {
  const value = '字'.repeat(PIECE_LENGTH);
  await launch().multiSet([['key', value]]);

  expect([...phone.rows.keys()]).toEqual(['key']);
  expect(phone.rows.get('key').value === value).toBe(true);
  expect(phone.bytes).toBeLessThan(1_000_000);
});

test.each(['', 'x'])('emoji after "%s" are never cut in half', async (start) => {
  const value = start + '😀'.repeat(PIECE_LENGTH);
  await launch().multiSet([['key', value]]);

  expect(phone.rows.size).toBeGreaterThan(2);
  expect((await launch().get('key')) === value).toBe(true);
});

test('a value that looks like a count of pieces comes back as written', async () => {
  await launch().multiSet([['backup', 'pieces:2']]);

  expect(await launch().get('backup')).toBe('pieces:2');
});

test('shrinking or removing a value leaves no stale rows', async () => {
  const storage = launch();
  await storage.multiSet([['key', LONG]]);
  await storage.multiSet([['key', LONG.slice(0, PIECE_LENGTH + 1)]]);
  expect([...phone.rows.keys()].sort()).toEqual(['key', 'key#0', 'key#1']);

  await launch().multiSet([['key', '[]']]);
  expect([...phone.rows.keys()]).toEqual(['key']);

  await launch().multiSet([['key', LONG]]);
  await launch().remove('key');
  expect([...phone.rows.keys()]).toEqual([]);
});

test('stale rows that could not be deleted hold no text', async () => {
  const storage = withPieces({ ...phone.launch(), remove: () => Promise.reject(new Error()) });
  await storage.multiSet([['key', LONG]]);
  await storage.multiSet([['key', '[]']]);

  expect(phone.bytes).toBe(2);
});

test('a document with a missing piece keeps its other text and does not parse', async () => {
  await launch().multiSet([['key', LONG]]);
  phone.rows.delete('key#1');
  const text = await launch().get('key');

  expect(text.length).toBeGreaterThan(PIECE_LENGTH * 2);
  expect(() => JSON.parse(text)).toThrow();
});

test('a piece that cannot be read fails the read, which can be tried again', async () => {
  await launch().multiSet([['key', LONG]]);
  phone.faults.follow({});
  phone.faults.failNextRead.add('key#1');
  const storage = launch();

  await expect(storage.get('key')).rejects.toThrow('I/O');
  expect((await storage.get('key')) === LONG).toBe(true);
  expect(phone.faults.steps).toBe(0);
});

test('a typed key costs one call to the back end', async () => {
  const backEnd = { get: jest.fn(async () => 'Dan'), multiSet: jest.fn(), remove: jest.fn() };
  const storage = withPieces(backEnd);
  await storage.get('session');
  backEnd.get.mockClear();
  await storage.multiSet([['session', 'Dana']]);

  expect(backEnd.multiSet.mock.calls).toEqual([[[['session', 'Dana']]]]);
  expect(backEnd.get).not.toHaveBeenCalled();
  expect(backEnd.remove).not.toHaveBeenCalled();
});

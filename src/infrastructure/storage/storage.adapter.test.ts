import { Platform } from 'react-native';
import { FakeAndroid } from '@/test/fakes/android-storage';
import { FakeIos } from '@/test/fakes/ios-storage';
import { protect } from './protect';
import { deviceStorage } from './storage.adapter';
import { JOURNAL_KEY } from './with-journal';

const phone = Platform.OS === 'ios' ? new FakeIos() : new FakeAndroid();
const mockBackEnd = phone.launch();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: (key) => mockBackEnd.get(key),
  multiSet: (entries) => mockBackEnd.multiSet(entries),
  removeItem: (key) => mockBackEnd.remove(key),
}));

const LONG = 'x'.repeat(3_000_000);

describe(`deviceStorage on ${Platform.OS}`, () => {
  beforeEach(() => phone.faults.follow({}));

  test('journals only on iOS and splits only on Android', async () => {
    await deviceStorage.multiSet([['items', LONG]]);

    expect((await deviceStorage.get('items')) === LONG).toBe(true);
    expect((await mockBackEnd.get(JOURNAL_KEY)) !== null).toBe(Platform.OS === 'ios');
    expect((await mockBackEnd.get('items#0')) !== null).toBe(Platform.OS === 'android');
  });

  test('shows nothing of a rejected change after the next save and a restart', async () => {
    await deviceStorage.multiSet(Object.entries({ a: 'old', b: 'old' }));
    phone.faults.follow({ 1: 'fail' });
    const rejected = deviceStorage.multiSet(Object.entries({ a: 'new', b: LONG }));
    await expect(rejected).rejects.toBeDefined();
    await deviceStorage.multiSet([['c', 'new']]);
    const restarted = protect(phone.launch(), phone.os);
    const values = await Promise.all(['a', 'b', 'c'].map((key) => restarted.get(key)));

    expect(values).toEqual(['old', 'old', 'new']);
  });

  test('removes a key', async () => {
    await deviceStorage.multiSet([['backup', LONG]]);
    await deviceStorage.remove('backup');

    expect(await deviceStorage.get('backup')).toBeNull();
  });

  test('accepts a change with no entries', async () => {
    await expect(deviceStorage.multiSet([])).resolves.toBeUndefined();
  });
});

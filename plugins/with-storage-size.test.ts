import { readFileSync } from 'node:fs';
import withStorageSize, { DATABASE_SIZE_MB } from './with-storage-size';

async function applyTo(properties) {
  const config = withStorageSize({ name: 'Tellstep', slug: 'tellstep' });
  const mod = config.mods.android.gradleProperties;
  return (await mod({ ...config, modRequest: {}, modResults: properties })).modResults;
}

test("sets the Gradle property that AsyncStorage's build reads", async () => {
  const build = require.resolve('@react-native-async-storage/async-storage/android/config.gradle');
  const [{ key, value }] = await applyTo([]);

  expect(readFileSync(build, 'utf8')).toContain(`newDbSize = getPropertyOfDefault('${key}'`);
  expect(value).toBe(String(DATABASE_SIZE_MB));
});

test('replaces an earlier size and keeps the other properties', async () => {
  const hermes = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const size = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };

  expect(await applyTo([size, hermes])).toEqual([
    hermes,
    { ...size, value: String(DATABASE_SIZE_MB) },
  ]);
});

const assert = require('node:assert/strict');
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { test } = require('node:test');
const { packages } = require('../../package-lock.json');
const { version } = require('../../package.json');

function resolveConfig(settings) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_NO_DOTENV: '1', ...settings };
  return spawnSync(process.execPath, command, { env, encoding: 'utf8' });
}

const storeBuild = (address) =>
  resolveConfig({ TELLSTEP_STORE_BUILD: '1', EXPO_PUBLIC_SUPPORT_EMAIL: address });

function permissionsOf(config, { removed }) {
  return config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name']);
}

const store = JSON.parse(storeBuild('help@tellstep.test').stdout);

test('the app has its name, identifiers, version, icons, orientation and dark mode', () => {
  assert.deepEqual(
    [store.name, store.version, store.orientation, store.userInterfaceStyle],
    ['Tellstep', version, 'portrait', 'automatic'],
  );
  assert.deepEqual(
    [store.ios.bundleIdentifier, store.android.package],
    ['app.tellstep.mobile', 'app.tellstep.mobile'],
  );
  for (const image of [store.icon, store.android.adaptiveIcon.foregroundImage, store.web.favicon]) {
    assert.ok(existsSync(image), image);
  }
});

test('a store build asks for no Android permission, nor lets a library ask', () => {
  assert.deepEqual(permissionsOf(store, { removed: false }), []);

  const askedByLibraries = Object.keys(packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((manifest) => readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const removed = permissionsOf(store, { removed: true });
  assert.ok(askedByLibraries.length > 0);
  assert.deepEqual(
    askedByLibraries.filter((permission) => !removed.includes(permission)),
    [],
  );
});

test('a debug build asks only for the network', () => {
  const debug = JSON.parse(resolveConfig({ TELLSTEP_STORE_BUILD: '' }).stdout);
  assert.deepEqual(permissionsOf(debug, { removed: false }), ['android.permission.INTERNET']);
});

test('a store build stops while the support address is missing or the example one', () => {
  for (const address of ['', ' Support@Tellstep.Example ']) {
    const { status, stderr } = storeBuild(address);
    assert.notEqual(status, 0);
    assert.match(stderr, /needs a real support address.*EXPO_PUBLIC_SUPPORT_EMAIL/);
  }
});

test("the library is in the phone's backup, and Android's database has room for it", () => {
  const { android, ios } = store._internal.modResults;
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'true');
  assert.equal(
    android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value,
    '512',
  );
});

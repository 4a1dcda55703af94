const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { test } = require('node:test');

for (const [platform, build] of [
  ['web', 'web'],
  ['ios', 'native'],
  ['android', 'native'],
]) {
  test(`the ${platform} bundle holds the real adapters and nothing from dev/ or test/`, () => {
    const folder = `dist/${build}/_expo/static/js/${platform}`;
    const map = readdirSync(folder).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));
    const ours = sources.filter((source) => !source.includes('node_modules'));

    assert.ok(ours.some((source) => source.includes('src/infrastructure/mail/mail.adapter')));
    assert.deepEqual(
      ours.filter((source) => /^\/?(dev|test|bench)\/|\.test\./.test(source)),
      [],
    );
  });
}

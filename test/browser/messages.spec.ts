import { buildLibrary, greetingLibrary } from '../helpers/build-library';
import { generateLibrary } from '../helpers/generate-library';
import { expect, test } from './helpers/app';
import { swipe } from './helpers/gestures';

test('chips follow the scroll, and Clear inputs returns to the top', async ({ app }) => {
  await app.open();
  await expect(app.button('Every order')).toHaveAttribute('aria-pressed', 'true');
  for (let count = 0; count < 3; count += 1) await swipe(app.messageList, { y: -240 });
  await expect(app.button('Pickup')).toHaveAttribute('aria-pressed', 'true');
  await app.tap('About me', 'Clear inputs', 'Clear');
  await expect.poll(() => app.sectionOffset('Every order')).toBe(0);
  await expect(app.button('Every order')).toBeInViewport({ ratio: 1 });
});

for (const showScripts of [false, true]) {
  test(`a chip lands exactly on its section among 300 items, previews ${showScripts ? 'on' : 'off'}`, async ({
    app,
  }) => {
    const library = generateLibrary({ sessions: 'typical' });
    library.session[0].showScripts = showScripts;
    const titles = library.workflowItems.slice(0, 300).flatMap((item) => item.sectionTitle ?? []);
    await app.open(library);
    for (const index of [19, 9, 10, 3, 18, 0]) {
      await app.tap(titles[index]);
      await expect.poll(() => app.sectionOffset(titles[index])).toBe(0);
      await expect(app.button(titles[index])).toHaveAttribute('aria-pressed', 'true');
    }
  });
}

test('values are kept for each platform, also over a restart right after the last key', async ({
  app,
  page,
}) => {
  await app.open(greetingLibrary());
  await app.fill({ 'Customer Name': 'Dana' });
  await app.tab('Platforms');
  await app.tap('Duplicate Pool', 'Pool copy');
  await app.tab('Messages');
  await expect(app.field('Customer Name')).toHaveValue('');
  await app.field('Customer Name').pressSequentially('Tom');
  await page.reload();
  await expect(app.field('Customer Name')).toHaveValue('Tom');
  await app.tap('Platform: Pool copy', 'Pool');
  await expect(app.field('Customer Name')).toHaveValue('Dana');
});

test('typing mid-text keeps the cursor, on the page and in the sheet', async ({ app, page }) => {
  async function typeAroundCursor(name) {
    await app.field(name).pressSequentially('14');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.type('23');
    await expect(app.field(name)).toHaveValue('1234');
  }
  await app.open();
  await typeAroundCursor('Customer Name');
  await app.tap('On my way');
  await expect(app.result).toBeVisible();
  await typeAroundCursor('ETA minutes');
  await expect(app.result).toContainText('about 1234 min');
  await page.keyboard.press('Escape');
  await expect(app.dialog).toHaveCount(0);
});

test("the keyboard's Next reaches every field, however far down", async ({ app, page }) => {
  await app.open();
  await app.field('Customer Name').tap();
  for (const { placeholder } of await app.stored('inputs')) {
    await expect(app.field(placeholder)).toBeFocused();
    await expect(app.field(placeholder)).toBeInViewport();
    await page.keyboard.press('Enter');
  }
});

test('a saved default outlasts Clear inputs, and can be undone', async ({ app }) => {
  await app.open(
    buildLibrary([
      { input: 'Client' },
      { input: 'Me', defaultValue: 'your cleaner' },
      { script: 'Hello', content: 'It is {Me}' },
    ]),
  );
  await expect(app.field('Me')).toHaveAttribute('placeholder', 'your cleaner');
  await app.fill({ Me: 'Sma' });
  await app.tap('Save as default', 'Undo');
  await expect(app.field('Me')).toHaveAttribute('placeholder', 'your cleaner');
  await app.fill({ Me: 'Sam ' });
  await app.button('Save as default').click({ delay: 300 });
  await app.tap('Clear inputs', 'Clear');
  await expect(app.field('Me')).toHaveValue('');
  await app.tap('Copy Hello');
  await app.expectClipboard('It is Sam');
});

test('a long message scrolls in the sheet while Copy stays in view', async ({ app }) => {
  await app.open(
    buildLibrary([{ input: 'Name' }, { script: 'Long', content: `${'word '.repeat(200)}{Name}` }]),
  );
  await app.tap('Long');
  await expect(app.button('Copy anyway')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Name')).not.toBeInViewport();
  for (let count = 0; count < 2; count += 1) await swipe(app.dialog, { y: -300 });
  await expect(app.field('Name')).toBeInViewport();
});

test('where the browser cannot share, Share copies and says so', async ({ app, page }) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await app.open(buildLibrary([{ script: 'Done' }]));
  await app.tap('Done', 'Share');
  await expect(app.text("Copied, as sharing isn't available here")).toBeVisible();
  await app.expectClipboard('Done text');
});

test('a refused copy is not reported as copied', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await app.open(buildLibrary([{ script: 'Done' }]));
  await app.tap('Copy Done');
  await expect(app.text("Couldn't copy")).toBeVisible();
  await expect(app.result).toHaveCSS('user-select', 'text');
});

test('every tab works with the network cut', async ({ app, context }) => {
  await app.open(greetingLibrary());
  await context.setOffline(true);
  for (const tab of ['Platforms', 'Inputs', 'Scripts', 'Workflow', 'About']) {
    await app.tab(tab);
    await expect(app.heading(tab)).toBeVisible();
  }
  await app.tab('Messages');
  await app.fill({ 'Customer Name': 'Dana' });
  await app.tap('Copy Greet');
  await app.expectClipboard('Hi Dana');
});

test('on a wide window the app is a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open();
  expect(await app.messageList.boundingBox()).toMatchObject({ x: 380, width: 520 });
});

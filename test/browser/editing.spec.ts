import { buildLibrary, greetingLibrary } from '../helpers/build-library';
import { generateLibrary } from '../helpers/generate-library';
import { driveApp, expect, test } from './helpers/app';

const CURSORS = [
  ['at the start', ['Home'], 1, '{ETA}|a🛵b'],
  ['at the end', ['End'], 1, 'a🛵b{ETA}|'],
  ['after an emoji', ['End', 'ArrowLeft'], 1, 'a🛵{ETA}|b'],
  ['twice in a row', ['Home', 'ArrowRight'], 2, 'a{ETA}{ETA}|🛵b'],
  ['over a selection', ['Home', 'Shift+ArrowRight', 'Shift+ArrowRight'], 1, '{ETA}|b'],
  ['at the end of untouched text', [], 1, 'a🛵b{ETA}|'],
] as const;

for (const [where, keys, times, expected] of CURSORS) {
  test(`plus inserts ${where}, and leaves the cursor after the tag`, async ({ app, page }) => {
    await app.open(buildLibrary([{ input: 'ETA' }, { script: 'Soon', content: 'a🛵b' }]));
    await app.tab('Scripts');
    await app.tap('Edit Soon');
    for (const key of keys) await app.field('Content').press(key);
    for (let count = 0; count < times; count += 1) await app.tap('Insert input', 'ETA');
    await expect(app.field('Content')).toBeFocused();
    await page.keyboard.type('|');
    await expect(app.field('Content')).toHaveValue(expected);
  });
}

test('Escape closes only the top layer, and asks before text is lost', async ({ app, page }) => {
  await app.open(greetingLibrary());
  await app.tab('Scripts');
  await app.tap('Edit Greet');
  await app.fill({ Content: 'Hello' });
  await app.tap('Insert input');
  await expect(app.dialog).toHaveAccessibleName('Choose an input');
  for (const top of ['Edit script', 'Discard changes?', 'Edit script']) {
    await page.keyboard.press('Escape');
    await expect(app.dialog).toHaveAccessibleName(top);
  }
  await expect(app.field('Content')).toHaveValue('Hello');
});

test("the keyboard's Next moves through a form", async ({ app }) => {
  await app.open(greetingLibrary());
  await app.tab('Scripts');
  await app.tap('Add script');
  await app.field('Button title').press('Enter');
  await expect(app.field('Content')).toBeFocused();
  await expect(app.field('Content')).toHaveValue('');
});

test('search finds scripts by title and by content, from anywhere in the list', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Scripts');
  await app.button('On my way').hover();
  await page.mouse.wheel(0, 1500);
  await app.fill({ 'Search scripts': ' i’M  outside' });
  await expect(app.button("Edit I'm outside")).toBeInViewport();
  await expect(app.button(/^Edit /)).toHaveCount(1);
  await app.fill({ 'Search scripts': 'buzz' });
  await expect(app.button('Edit Need gate code')).toBeInViewport();
  await app.fill({ 'Search scripts': '.*' });
  await expect(app.heading('Nothing found')).toBeVisible();
});

test('every way of adding stops at its limit and changes nothing', async ({ app, page }) => {
  const library = generateLibrary();
  await app.open(library);
  const storedLength = () => page.evaluate(() => JSON.stringify({ ...localStorage }).length);
  const before = await storedLength();
  for (const [tab, button, limit] of [
    ['Platforms', 'Add platform', '50 platforms'],
    ['Inputs', 'Add input', '200 inputs'],
    ['Platforms', `Duplicate ${library.platforms[0].name}`, '50 platforms'],
    ['Scripts', 'Add script', '500 scripts'],
    ['About', 'Restore starter set', '50 platforms'],
    ['Workflow', 'Add section', '300 items in a workflow'],
  ]) {
    await app.tab(tab);
    await app.tap(button);
    await expect(app.text(`The limit is ${limit}.`)).toBeVisible();
  }
  expect(await storedLength()).toBe(before);
});

test('a full quota says "Couldn\'t save", and leaves the form and the library whole', async ({
  app,
  page,
}) => {
  await app.open(greetingLibrary());
  await page.evaluate(() => {
    for (let size = 2 ** 22, filler = ''; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {}
    }
  });
  await app.tab('Inputs');
  await app.tap('Edit Customer Name');
  await app.fill({ Placeholder: 'Name of the customer' });
  await app.tap('Save');
  await expect(app.text("Couldn't save")).toBeVisible();
  await expect(app.field('Placeholder')).toHaveValue('Name of the customer');
  await page.reload();
  await app.fill({ 'Customer Name': 'Dana' });
  await app.tap('Copy Greet');
  await app.expectClipboard('Hi Dana');
});

test('an out-of-date tab cannot write over a script that another tab saved', async ({
  app,
  context,
}) => {
  await app.open(greetingLibrary());
  const other = driveApp(await context.newPage());
  await other.open();
  await other.tab('Scripts');
  await other.submit('Add script', { 'Button title': 'Thanks', Content: 'Thank you!' });

  await app.tab('Scripts');
  await app.tap('Delete Greet', 'Delete');
  await expect(app.text("Couldn't save")).toBeVisible();
  expect(await app.stored('scripts')).toHaveLength(2);
});

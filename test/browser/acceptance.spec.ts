import { buildLibrary, greetingLibrary } from '../helpers/build-library';
import { DEV_ENTRY_URL } from '../helpers/playwright-settings';
import { expect, expectTopToBottom, test } from './helpers/app';
import { dragOnto, swipe } from './helpers/gestures';

const threeScripts = () =>
  buildLibrary([{ script: 'First' }, { script: 'Second' }, { script: 'Third' }]);

test('1. Starter set on first launch', async ({ app }) => {
  await app.open();
  for (const name of [
    'Platform: Gig Delivery',
    'Every order',
    'Pickup',
    'On my way',
    'Dropped off',
  ]) {
    await expect(app.button(name)).toBeInViewport();
  }
});

test('2. Editing a seeded script', async ({ app, page }) => {
  await app.open();
  await app.tab('Scripts');
  await app.submit('Edit On my way', { Content: 'Rolling, {Customer Name}!' });
  await page.reload();
  await app.fill({ 'Customer Name': 'Dana' });
  await app.tap('On my way');
  await expect(app.result).toHaveText('Rolling, Dana!');
});

test('3. Placeholder substitution', async ({ app }) => {
  await app.open(greetingLibrary());
  await app.field('Customer Name').pressSequentially('Dana');
  await app.tap('Greet');
  await expect(app.result).toHaveText('Hi Dana');
  await app.tap('Copy');
  await app.expectClipboard('Hi Dana');
  await expect(app.text('Copied')).toBeVisible();
  await expect(app.dialog).toHaveCount(0);
});

test('4. Missing values flagged', async ({ app }) => {
  await app.open(greetingLibrary());
  await app.tap('Greet');
  await expect(app.result).toHaveText('Hi {Customer Name}');
  await expect(app.warnings).toHaveText(['Missing: Customer Name']);
  await expect(app.button('Copy anyway')).toBeVisible();
});

test('5. New platform from scratch', async ({ app }) => {
  await app.open();
  for (const tab of ['Platforms', 'Inputs', 'Scripts']) {
    await app.tab(tab);
    for (const record of await app.stored(tab.toLowerCase())) {
      await app.tap(`Delete ${record.name ?? record.placeholder ?? record.buttonTitle}`, 'Delete');
    }
    await expect(app.heading(`No ${tab.toLowerCase()} yet`)).toBeVisible();
  }

  await app.tab('Messages');
  await app.tap('Create a platform');
  await app.submit('Add platform', { Name: 'Pool' });
  await app.tab('Inputs');
  await app.submit('Add input', { Placeholder: 'Owner' });
  await app.tab('Scripts');
  await app.submit('Add script', { 'Button title': 'All clean', Content: 'Done, {Owner}.' });
  await app.tab('Messages');
  await app.tap('Build the workflow', 'Add input', 'Owner');
  await app.submit('Add section', { 'Section title': 'Leaving' });
  await app.tap('Add script', 'All clean');

  await app.tab('Messages');
  await expectTopToBottom([app.field('Owner'), app.heading('Leaving'), app.button('All clean')]);
  expect(await app.sectionOffset('Leaving')).toBeGreaterThan(40);
  await app.tap('Leaving');
  await expect.poll(() => app.sectionOffset('Leaving')).toBe(0);
});

test('6. Drag to reorder', async ({ app, page }) => {
  await app.open(threeScripts());
  await app.tab('Workflow');
  await dragOnto(app.button('Third'), app.button('First'));
  await expect(app.workflowItems).toContainText(['Third', 'First', 'Second']);
  await page.reload();
  await expectTopToBottom(['Third', 'First', 'Second'].map((title) => app.button(`Copy ${title}`)));
});

test('7. Swipe to delete', async ({ app }) => {
  await app.open(threeScripts());
  await app.tab('Workflow');
  await swipe(app.button('Second'), { x: -140 });
  await app.tap('Delete Second');
  await expect(app.workflowItems).toHaveText([/First/, /Third/]);
  await app.tab('Scripts');
  await expect(app.button('Edit Second')).toBeVisible();
});

test('8. Insert at cursor', async ({ app, page }) => {
  await app.open(buildLibrary([{ input: 'ETA' }, { script: 'Soon', content: 'In  min' }]));
  await app.tab('Scripts');
  await app.tap('Edit Soon');
  await app.field('Content').press('Home');
  for (let step = 0; step < 3; step += 1) await page.keyboard.press('ArrowRight');
  await app.tap('Insert input', 'ETA');
  await expect(app.field('Content')).toHaveValue('In {ETA} min');
});

test('9. Show/Hide Scripts toggle', async ({ app }) => {
  await app.open();
  await app.fill({ 'Customer Name': 'Dana' });
  await expect(app.previews).toHaveCount(0);
  await app.toggle.tap();
  const preview = app.previews.filter({ hasText: "Hi Dana, I'm outside with your order." });
  await expectTopToBottom([app.button("I'm outside"), preview, app.field('Drop Spot')]);
  await app.toggle.tap();
  await expect(app.previews).toHaveCount(0);
});

test('10. Duplicate names rejected', async ({ app }) => {
  await app.open(buildLibrary([]));
  await app.tab('Platforms');
  await app.tap('Add platform');
  await app.fill({ Name: 'pool' });
  await app.tap('Save');
  await expect(app.dialog.getByRole('alert')).toHaveText(/already exists/);
  expect(await app.stored('platforms')).toHaveLength(1);
});

test('11. Renaming a placeholder', async ({ app }) => {
  await app.open(
    buildLibrary([
      { input: 'ETA' },
      { script: 'Soon', content: 'In {ETA} min' },
      { script: 'Late', content: '{ eta } more' },
    ]),
  );
  await app.tab('Inputs');
  await app.submit('Edit ETA', { Placeholder: 'Minutes' });
  await app.tab('Scripts');
  await app.tap('Edit Soon');
  await expect(app.field('Content')).toHaveValue('In {Minutes} min');
  await app.tap('Cancel', 'Edit Late');
  await expect(app.field('Content')).toHaveValue('{Minutes} more');
});

test.describe(() => {
  test.use({ baseURL: DEV_ENTRY_URL });

  test('12. No mail account', async ({ app }) => {
    await app.open();
    await app.tab('About');
    const address = await app.text(/^\S+@\S+$/).innerText();
    await app.tap('Send feedback');
    await expect(app.text('No mail account is set up')).toBeVisible();
    await app.expectClipboard(address);
  });
});

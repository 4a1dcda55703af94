import { buildLibrary } from '../../helpers/build-library';
import type { App } from './app';

const ANIMATIONS_MS = 500;
const LONG_NAME = 'Weekend pool and hot tub service, Wigton';

/** Visits every tab, sheet, dialog and empty state, and calls `inspect` at each. */
export async function tour(app: App, page, inspect: (stop: string) => Promise<void>) {
  async function look(stop: string) {
    await page.waitForTimeout(ANIMATIONS_MS);
    await inspect(stop);
  }

  async function lookAtOverlay(stop: string, opener: string | RegExp) {
    await app.tap(opener);
    await look(stop);
    await page.keyboard.press('Escape');
  }

  await app.open();
  await look('messages');
  await app.fill({ 'Customer Name': 'Dana' });
  await lookAtOverlay('default-question', 'Save as default');
  await lookAtOverlay('sheet', 'On my way');
  await app.fill({ 'ETA minutes': '10' });
  await app.tap('Copy On my way');
  await look('copied');
  await app.tap('Add job');
  await app.fill({ 'Customer Name': 'Tom' });
  await app.toggle.tap();
  await page.reload();
  await look('two-jobs');
  await app.toggle.tap();
  await app.tap('Dana');
  await page.clock.install({ time: Date.now() + 3_600_000 });
  await page.reload();
  await look('old-values');
  await lookAtOverlay('old-values-sheet', 'On my way');
  await lookAtOverlay('platform-picker', /^Platform:/);
  await lookAtOverlay('clear-inputs', 'Clear inputs');

  await app.tab('Platforms');
  await app.tap('Add platform', 'Save');
  await look('platform-form');
  await app.fill({ Name: LONG_NAME });
  await lookAtOverlay('discard', 'Cancel');
  await app.tap('Save');
  await look('platforms');
  await lookAtOverlay('delete-platform', `Delete ${LONG_NAME}`);
  await app.tab('Inputs');
  await look('inputs');
  await lookAtOverlay('input-form', 'Edit ETA minutes');
  await lookAtOverlay('delete-input', 'Delete Customer Name');
  await app.tab('Scripts');
  await look('scripts');
  await lookAtOverlay('delete-script', 'Delete On my way');
  await app.tap('Edit On my way');
  await look('script-editor');
  await lookAtOverlay('input-picker', 'Insert input');
  await app.tap('Cancel');
  await app.fill({ 'Search scripts': 'zebra' });
  await look('nothing-found');
  await app.tab('Workflow');
  await look('workflow');
  await lookAtOverlay('section-form', 'Add section');
  await lookAtOverlay('input-picker-empty', 'Add input');
  await lookAtOverlay('script-picker', 'Add script');
  await lookAtOverlay('item-options', 'Options for Every order');
  await app.tab('About');
  await look('about');

  await app.open(buildLibrary([]));
  await look('messages-empty');
  await app.tab('Workflow');
  await look('workflow-empty');
  await lookAtOverlay('script-picker-empty', 'Add script');
  await app.open({ platforms: [] });
  for (const tab of ['Messages', 'Platforms', 'Inputs', 'Scripts', 'Workflow']) {
    await app.tab(tab);
    await look(`${tab.toLowerCase()}-none`);
  }

  await page.evaluate(() => localStorage.setItem('tw.v1.scripts', 'damaged'));
  await page.reload();
  await app.button('Carry on').waitFor();
  await look('damage');
  await page.evaluate(() => localStorage.setItem('tw.v1.meta', '{"schemaVersion":2}'));
  await page.reload();
  await app.heading('Update Tellstep').waitFor();
  await look('newer-data');
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The read failed');
    };
  });
  await page.reload();
  await app.button('Try again').waitFor();
  await look('failed-read');
}

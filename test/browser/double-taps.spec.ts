import { expect, test } from './helpers/app';
import { centreOf } from './helpers/gestures';

/** The page's clock is stopped, so that the taps are 120 ms apart however slow the machine is. */
async function doubleTapAt(page, { x, y }) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.mouse.click(x, y);
  await page.clock.runFor(120);
  await page.mouse.click(x, y);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

async function doubleTap(control) {
  await control.click({ trial: true });
  await doubleTapAt(control.page(), await centreOf(control));
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.open();
});

test('a double tap on Save makes one record, which is scrolled into view', async ({ app }) => {
  const before = (await app.stored('scripts')).length;
  await app.tab('Scripts');
  await app.tap('Add script');
  await app.fill({ 'Button title': 'Thanks', Content: 'Thank you!' });
  await doubleTap(app.button('Save'));
  await expect(app.button('Edit Thanks')).toBeInViewport();
  expect(await app.stored('scripts')).toHaveLength(before + 1);
});

test('a double tap adds one job, one duplicate and one starter set', async ({ app }) => {
  await doubleTap(app.button('Add job'));
  await expect(app.button(/^Job \d$/)).toHaveCount(2);
  await app.tab('Platforms');
  await doubleTap(app.button('Duplicate Gig Delivery'));
  await app.tab('About');
  await doubleTap(app.button('Restore starter set'));
  expect(await app.stored('platforms')).toHaveLength(3);
});

for (const opener of ['On my way', 'Clear inputs']) {
  test(`a double tap on "${opener}" leaves what it opened open`, async ({ app }) => {
    await app.fill({ 'Customer Name': 'Dana' });
    await doubleTap(app.button(opener));
    await expect(app.dialog).toBeVisible();
  });
}

test('a double tap in a filled field does not make its value the default', async ({
  app,
  page,
}) => {
  await app.fill({ 'Drop Spot': 'porch' });
  const spot = await centreOf(app.button('Save as default'));
  await app.field('Drop Spot').blur();
  await expect(app.button('Save as default')).toHaveCount(0);
  await doubleTapAt(page, spot);
  await app.tap('Clear inputs', 'Clear');
  await expect(app.button('Dropped off')).toContainText('Drop Spot');
});

test('a double tap in the switcher finishes no job that was not meant', async ({ app, page }) => {
  async function doubleTapEndOf(name) {
    await app.button(name).click({ trial: true });
    const { x, y, width, height } = await app.button(name).boundingBox();
    await doubleTapAt(page, { x: x + width - 6, y: y + height / 2 });
  }
  await app.tap('Add job', 'Add job', 'Add job', 'Job 1');
  await doubleTapEndOf('Finish Job 1');
  await expect(app.button(/^Job \d$/)).toHaveCount(3);
  await doubleTapEndOf('Job 3');
  await expect(app.button('Finish Job 3')).toBeVisible();
});

import { buildLibrary } from '../helpers/build-library';
import { expect, expectTopToBottom, test } from './helpers/app';
import { carry, centreOf, dragOnto, finger, mouse, swipe } from './helpers/gestures';

async function openWorkflow(app, count) {
  await app.open(
    buildLibrary(Array.from({ length: count }, (_, index) => ({ script: `S${index}` }))),
  );
  await app.tab('Workflow');
}

const rows = (app, ...numbers) => numbers.map((number) => app.button(`S${number}`));
const scrollTop = (page) => page.getByTestId('workflow-list').evaluate((list) => list.scrollTop);

async function storedOrder(app, from, to) {
  const items = (await app.stored('workflowItems')).sort(
    (one, other) => one.position - other.position,
  );
  return items
    .slice(from, to)
    .map((item) => item.refId)
    .join(' ');
}

for (const pointer of [finger, mouse]) {
  test(`a drag by ${pointer.name} lands right in a scrolled list of 300, which still scrolls`, async ({
    app,
    page,
  }) => {
    await openWorkflow(app, 300);
    const { height } = await app.workflowItems.first().boundingBox();
    await page
      .getByTestId('workflow-list')
      .evaluate((list, top) => (list.scrollTop = top), 150 * height);

    await dragOnto(app.button('S155'), app.button('S152'), pointer);
    await expect.poll(() => storedOrder(app, 151, 157)).toBe('S151 S155 S152 S153 S154 S156');
    await expectTopToBottom(rows(app, 151, 155, 152, 153, 154, 156));
    await dragOnto(app.button('S152'), app.button('S156'), pointer);
    await expect.poll(() => storedOrder(app, 151, 157)).toBe('S151 S155 S153 S154 S156 S152');
    expect(await scrollTop(page)).toBe(150 * height);

    await swipe(app.button('S154'), { y: -200 });
    await expect.poll(() => scrollTop(page)).toBeGreaterThan(150 * height + 100);
  });

  test(`a swipe by ${pointer.name} uncovers Delete and opens nothing`, async ({ app }) => {
    await app.open(buildLibrary([{ section: 'Arrival' }, { script: 'Here' }]));
    await app.tab('Workflow');
    await swipe(app.button('Arrival'), { x: -140 }, pointer);
    await app.button('Delete Arrival').click();
    await expect(app.workflowItems).toHaveText([/Here/]);
  });
}

test('a row held at the edge scrolls the list, and drops where it is let go', async ({
  app,
  page,
}) => {
  await openWorkflow(app, 60);
  const list = await page.getByTestId('workflow-list').boundingBox();
  const from = await centreOf(app.button('S1'));
  const release = await carry(page, from, { x: from.x, y: list.y + list.height - 4 });
  await expect(app.button('S59')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await page.waitForTimeout(800);
  await release();
  await expect.poll(() => storedOrder(app, 58, 60)).toBe('S59 S1');
});

test('a row put back where it was lets go of the list', async ({ app, page }) => {
  await openWorkflow(app, 40);
  await dragOnto(app.button('S1'), app.button('S1'));
  await swipe(app.button('S6'), { y: -240 });
  await page.waitForTimeout(800);
  expect(await scrollTop(page)).toBeGreaterThan(150);
  expect(await storedOrder(app, 0, 3)).toBe('S0 S1 S2');
});

test('a drop that cannot be saved goes back, and the next one works', async ({ app, page }) => {
  await openWorkflow(app, 3);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await dragOnto(app.button('S2'), app.button('S0'));
  await expect(app.text("Couldn't save")).toBeVisible();
  await expectTopToBottom(rows(app, 0, 1, 2));
  await dragOnto(app.button('S0'), app.button('S1'));
  await expect.poll(() => storedOrder(app, 0, 3)).toBe('S1 S0 S2');
});

test('a new item is scrolled into view, and a section is renamed by a tap', async ({
  app,
  page,
}) => {
  await openWorkflow(app, 299);
  await app.submit('Add section', { 'Section title': 'Last' });
  await expect(app.button('Last')).toBeInViewport({ ratio: 1 });
  await app.tap('Last');
  await app.fill({ 'Section title': 'Goodbye' });
  await page.keyboard.press('Enter');
  await expect(app.button('Goodbye')).toBeVisible();
  await app.tap('Add script');
  await expect(app.text('The limit is 300 items in a workflow.')).toBeVisible();
});

test('a row can be moved and deleted with the keyboard alone', async ({ app }) => {
  await openWorkflow(app, 3);
  for (const name of ['Options for S2', 'Move up', 'Options for S0', 'Delete'])
    await app.button(name).press('Enter');
  await expect(app.workflowItems).toHaveText([/S2/, /S1/]);
});

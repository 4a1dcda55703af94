import { expect, test } from './helpers/app';
import { centreOf } from './helpers/gestures';

const onMyWay = (name, eta) =>
  `Hi ${name}, I have your order and I'm on my way. See you in about ${eta} min.`;
const outside = (name) => `Hi ${name}, I'm outside with your order.`;
const droppedOff = (name, spot) => `Hi ${name}, I left your order at the ${spot}. Enjoy!`;

test('an ordinary order takes the name and five taps, with no scrolling', async ({ app, page }) => {
  async function tapWhereItIs(name) {
    await expect(app.button(name).first()).toBeInViewport({ ratio: 1 });
    const { x, y } = await centreOf(app.button(name).first());
    await page.touchscreen.tap(x, y);
  }

  await app.open();
  await app.field('Customer Name').pressSequentially('Dana');
  await tapWhereItIs('10');
  await tapWhereItIs('Copy On my way');
  await app.expectClipboard(onMyWay('Dana', 10));
  await tapWhereItIs("Copy I'm outside");
  await app.expectClipboard(outside('Dana'));
  await tapWhereItIs('front door');
  await tapWhereItIs('Copy Dropped off');
  await app.expectClipboard(droppedOff('Dana', 'front door'));
  expect(await app.sectionOffset('Every order')).toBe(0);
});

test('a shift, and the next morning', async ({ app, page }) => {
  async function send(title, text) {
    await app.tap(`Copy ${title}`);
    await app.expectClipboard(text);
  }
  async function nextOrder(name) {
    await app.tap('Clear inputs', 'Clear');
    await app.fill({ 'Customer Name': name });
  }
  await app.open();

  await test.step('a late and gated order', async () => {
    await app.fill({ 'Customer Name': 'Dana ' });
    await app.tap('Pickup');
    await app.fill({ Store: 'Casa Verde' });
    await app.tap('Copy Order not ready yet');
    await app.dialog.getByRole('button', { name: '15' }).tap();
    await app.tap('Copy');
    await app.expectClipboard(
      "I'm at Casa Verde and your order needs about 15 more min. I'll head your way as soon as it's ready.",
    );
    await app.tap('Every order');
    await app.fill({ 'ETA minutes': '5-10' });
    await send('On my way', onMyWay('Dana', '5-10'));
    await app.tap('Finding you');
    await send(
      'Need gate code',
      "I'm at the gate with your order and can't get in. Could you send me the gate code or buzz me in?",
    );
  });

  await test.step('two stacked orders, with a restart between their messages', async () => {
    await nextOrder('Priya');
    await app.fill({ 'ETA minutes': '5' });
    await app.tap('Add job');
    await expect(app.field('Customer Name')).toBeFocused();
    await page.keyboard.type('Tom');
    await expect(app.field('ETA minutes')).toHaveValue('');
    await app.fill({ 'ETA minutes': '20' });
    await send('On my way', onMyWay('Tom', 20));
    await page.reload();
    await app.tap('Priya');
    await send('On my way', onMyWay('Priya', 5));
    await app.tap('lobby');
    await send('Dropped off', droppedOff('Priya', 'lobby'));
    await app.tap('Finish Priya');
    await expect(app.button('Dropped off')).toContainText('needs Drop Spot');
    await send("I'm outside", outside('Tom'));
  });

  await test.step('a shopping order with a swap', async () => {
    await nextOrder('María');
    await app.tap('Shopping');
    await send(
      'Starting to shop',
      "Hi María, I'm starting to shop for your order at the store. Please keep your phone close in case anything is sold out.",
    );
    await app.fill({ Item: 'oat milk', Substitute: 'soy milk' });
    await send(
      'Offer a swap',
      "They're out of oat milk, but they do have soy milk. Would you like that instead?",
    );
  });

  const noAnswer =
    "I'm here, but your order includes alcohol, so I can't leave it at the door. Please meet me with your ID, or I'll have to return it.";
  await test.step('an alcohol order with no answer', async () => {
    await nextOrder('Lee');
    await send("I'm outside", outside('Lee'));
    await app.tap('Alcohol');
    await send("No answer, can't leave it", noAnswer);
  });

  await test.step('the next morning', async () => {
    await page.clock.install({ time: Date.now() + 10 * 3_600_000 });
    await page.reload();
    await expect(app.text('Still Lee?')).toBeVisible();
    await app.tap("Copy I'm outside");
    await expect(app.dialog.getByText('Still Lee?')).toBeVisible();
    expect(await app.clipboard()).toBe(noAnswer);
    await app.tap('Start fresh');
    await app.fill({ 'Customer Name': 'Ana' });
    await app.tap('Copy');
    await app.expectClipboard(outside('Ana'));
    await expect(app.text(/^Still .*\?$/)).toHaveCount(0);
  });
});

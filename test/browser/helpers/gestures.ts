import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

const LONG_PRESS_MS = 700;
const STEP = 12;

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch input, which scrolls and cancels as a finger does. */
export async function finger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (at: Point) => send('touchStart', at),
    move: (to: Point) => send('touchMove', to),
    up: () => send('touchEnd'),
  };
}

export async function mouse(page: Page) {
  const move = ({ x, y }: Point) => page.mouse.move(x, y);
  return {
    move,
    down: (at: Point) => move(at).then(() => page.mouse.down()),
    up: () => page.mouse.up(),
  };
}

/** Presses, holds and moves. Resolves with the function that lets go. */
export async function carry(
  page: Page,
  from: Point,
  to: Point,
  { holdMs = LONG_PRESS_MS, pointer = finger } = {},
) {
  const { down, move, up } = await pointer(page);
  await down(from);
  await page.waitForTimeout(holdMs);
  const steps = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / (holdMs ? STEP : 2 * STEP));
  for (let step = 1; step <= steps; step += 1) {
    await move({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
    });
  }
  await page.waitForTimeout(150);
  return up;
}

export async function dragOnto(row: Locator, target: Locator, pointer = finger) {
  const release = await carry(row.page(), await centreOf(row), await centreOf(target), { pointer });
  await release();
}

export async function swipe(locator: Locator, { x = 0, y = 0 }, pointer = finger) {
  const from = await centreOf(locator);
  const release = await carry(
    locator.page(),
    from,
    { x: from.x + x, y: from.y + y },
    { holdMs: 0, pointer },
  );
  await release();
}

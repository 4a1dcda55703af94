import { copyFileSync } from 'node:fs';
import { test } from '../browser/helpers/app';
import { tour } from '../browser/helpers/tour';
import { PHONE, SMALL_PHONE } from '../helpers/playwright-settings';

const ROOT = `${__dirname}/../..`;

const LOOKS = [
  {
    name: 'light',
    viewport: PHONE,
    inDocs: ['messages', 'sheet', 'copied', 'script-editor', 'workflow'],
  },
  { name: 'dark', viewport: PHONE, colorScheme: 'dark', inDocs: ['two-jobs', 'old-values'] },
  { name: 'small-light', viewport: SMALL_PHONE },
  { name: 'small-dark', viewport: SMALL_PHONE, colorScheme: 'dark' },
  { name: 'large-text', viewport: PHONE, textScale: 2 },
] as const;

/** A browser has no text size setting. This scales what a phone would: all but icons and tabs. */
function scaleText(scale) {
  for (const text of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
    if (text.closest('[role=tab]') || fontFamily === 'ionicons') continue;
    text.dataset.scaled = '';
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** react-native-web always tells the app that the scale is 1. */
async function reportTextScale(route, scale) {
  const response = await route.fetch();
  const body = (await response.text()).replaceAll('fontScale:1', `fontScale:${scale}`);
  await route.fulfill({ response, body });
}

for (const { name, inDocs = [], textScale, ...device } of LOOKS) {
  test.describe(() => {
    test.use(device);

    test.beforeEach(async ({ page }) => {
      if (textScale) await page.route('**/*.js', (route) => reportTextScale(route, textScale));
    });

    test(name, ({ app, page }) =>
      tour(app, page, async (stop) => {
        if (textScale) {
          await page.evaluate(scaleText, textScale);
          await page.waitForTimeout(300);
        }
        const path = `${ROOT}/dist/screenshots/${name}/${stop}.png`;
        await page.screenshot({ path });
        if (inDocs.includes(stop)) copyFileSync(path, `${ROOT}/docs/images/${stop}.png`);
      }),
    );
  });
}

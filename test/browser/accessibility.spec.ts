import { AxeBuilder } from '@axe-core/playwright';
import { PHONE, SMALL_PHONE } from '../helpers/playwright-settings';
import { expect, test } from './helpers/app';
import { tour } from './helpers/tour';

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function smallTargets(page) {
  return page
    .locator('button, [role=switch], [role=tab], input, textarea')
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) =>
            !control.closest('[inert]') && control.checkVisibility({ visibilityProperty: true }),
        )
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel),
    );
}

for (const [colorScheme, viewport] of [
  ['light', PHONE],
  ['dark', SMALL_PHONE],
] as const) {
  test.describe(() => {
    test.use({ colorScheme, viewport });

    test(`no screen has a serious fault or a small target: ${colorScheme}, ${viewport.width} wide`, async ({
      app,
      page,
    }) => {
      test.slow();
      await tour(app, page, async (stop) => {
        expect.soft(await seriousFaults(page), stop).toEqual([]);
        expect.soft(await smallTargets(page), stop).toEqual([]);
      });
    });

    test(`all six tab labels are whole at ${viewport.width} wide`, async ({ app, page }) => {
      await app.open();
      for (const name of ['Messages', 'Platforms', 'Inputs', 'Scripts', 'Workflow', 'About']) {
        const label = page.getByRole('tab', { name, exact: true }).getByText(name);
        const { scrollWidth, clientWidth } = await label.evaluate(
          ({ scrollWidth, clientWidth }) => ({ scrollWidth, clientWidth }),
        );
        expect(scrollWidth).toBeLessThanOrEqual(Math.min(clientWidth, viewport.width / 6));
      }
    });
  });
}

test("script buttons and the sheet's actions are 56 points high", async ({ app }) => {
  async function expectTall(...names) {
    for (const name of names)
      expect(
        await app.button(name).evaluate((button) => button.offsetHeight),
      ).toBeGreaterThanOrEqual(56);
  }
  await app.open();
  await expectTall('On my way', 'Copy On my way');
  await app.tap('On my way');
  await expectTall('Share', 'Copy anyway');
});

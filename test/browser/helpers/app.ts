import { test as base, expect, type Page } from '@playwright/test';
import { libraryEntries } from '../../helpers/generate-library';

/** The app as a user sees it: controls by their accessible names. */
export function driveApp(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());

  return {
    button,
    field,
    clipboard,
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    heading: (name: string) => page.getByRole('heading', { name, exact: true }),
    dialog: page.getByRole('dialog'),
    toggle: page.getByRole('switch', { name: 'Show/Hide Scripts' }),
    result: page.getByTestId('result-text'),
    warnings: page.getByTestId('result-warning'),
    previews: page.getByTestId('script-preview'),
    messageList: page.getByTestId('message-list'),
    workflowItems: page.getByTestId('workflow-item'),

    /** With no library, a fresh install. */
    async open(library?) {
      if (library) {
        await page.goto('/metadata.json');
        await page.evaluate(
          (entries) => entries.forEach(([key, json]) => localStorage.setItem(key, json)),
          libraryEntries(library),
        );
      }
      await page.goto('/');
      await page.getByRole('tablist').waitFor();
    },
    tab: (name: string) => page.getByRole('tab', { name }).tap(),
    async tap(...names: (string | RegExp)[]) {
      for (const name of names) await button(name).tap();
    },
    async fill(values: Record<string, string>) {
      for (const [name, value] of Object.entries(values)) await field(name).fill(value);
    },
    /** Opens a form with the named button, fills it in and saves it. */
    async submit(opener: string, values: Record<string, string>) {
      await this.tap(opener);
      await this.fill(values);
      await this.tap('Save');
      await expect(this.dialog).toHaveCount(0);
    },
    expectClipboard: (text: string) => expect.poll(clipboard).toBe(text),
    stored: (name: string) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key)), `tw.v1.${name}`),
    /** Whole pixels between a section's row and the top of the list on Messages. */
    async sectionOffset(title: string) {
      const row = await this.heading(title).locator('..').boundingBox();
      return Math.floor(Math.abs(row.y - (await this.messageList.boundingBox()).y));
    },
  };
}

export type App = ReturnType<typeof driveApp>;

/** Every test also fails on a console error, or on a request for anything but the app's files. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('request', (request) => {
      const isOwnFile =
        request.method() === 'GET' &&
        (request.isNavigationRequest() || request.url().startsWith(page.url()));
      if (!isOwnFile) problems.push(`Requested ${request.url()}`);
    });
    await provide(driveApp(page));
    expect(problems).toEqual([]);
  },
});

export async function expectTopToBottom(locators) {
  await expect(async () => {
    const tops = await Promise.all(locators.map(async (each) => (await each.boundingBox()).y));
    expect(tops).toEqual([...new Set(tops)].sort((one, other) => one - other));
  }).toPass({ timeout: 10_000 });
}

export { expect };

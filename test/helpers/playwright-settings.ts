import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const PORT = Number(process.env.TEST_PORT ?? 4610);
export const APP_URL = `http://127.0.0.1:${PORT}`;
export const DEV_ENTRY_URL = `http://127.0.0.1:${PORT + 1}`;

export const phoneBrowser = {
  baseURL: APP_URL,
  viewport: PHONE,
  actionTimeout: 15_000,
  screenshot: 'only-on-failure',
  hasTouch: true,
  isMobile: true,
  permissions: ['clipboard-read', 'clipboard-write'],
  launchOptions: { executablePath: findChromium() },
};

export function serve(folder: string, url: string) {
  const { hostname, port } = new URL(url);
  return {
    url,
    cwd: `${__dirname}/../..`,
    command: `npx sirv ${folder} --host ${hostname} --port ${port} --quiet`,
  };
}

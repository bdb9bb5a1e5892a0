import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4719;
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
};

const SCREENSHOT_VARIANTS = {
  '390-light': { viewport: PHONE },
  '390-dark': { viewport: PHONE, colorScheme: 'dark' },
  '320-light': { viewport: SMALL_PHONE },
  '320-dark': { viewport: SMALL_PHONE, colorScheme: 'dark' },
  'large-text': { viewport: PHONE, fontScale: 2 },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
};

export default defineConfig({
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: PHONE,
    hasTouch: true,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 180_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: 'e2e/*.spec.ts' },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      workers: 1,
      timeout: 900_000,
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, ...use },
    })),
  ],
});

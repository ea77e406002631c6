import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, WEB_PORT, WEB_URL } from './e2e/support/settings';

// The tests have their own database, on the server that DATABASE_URL names.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = `/staytale_e2e_${API_PORT}`;

const apiServer = {
  command: 'scripts/in-server python -m dev --reset',
  env: {
    PORT: API_PORT,
    EXPO_PORT: WEB_PORT,
    DATABASE_URL: databaseUrl.href,
  },
  url: `${API_URL}/health`,
  timeout: 180_000,
};

const webServer = {
  command: `expo export mobile/dev --platform web && node e2e/support/serve.mjs mobile/dev/dist ${WEB_PORT}`,
  url: WEB_URL,
  timeout: 600_000,
};

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: 'capture.js' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: 'screens.js' },
  ],
  // A server whose URL is given in the environment is already running.
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_WEB_URL ? [] : [webServer]),
  ],
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu', '--disable-quic'],
    },
  },
});

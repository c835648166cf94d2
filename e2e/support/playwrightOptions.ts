import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { TIME_ZONE } from './time';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}

export const playwrightOptions: PlaywrightTestConfig = {
  globalSetup: require.resolve('./exportPreview'),
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
};

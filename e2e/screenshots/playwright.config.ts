import { defineConfig } from '@playwright/test';

import { playwrightOptions } from '../support/playwrightOptions';

export default defineConfig({
  ...playwrightOptions,
  testDir: '.',
  outputDir: '../../test-results',
  timeout: 300_000,
  use: { ...playwrightOptions.use, deviceScaleFactor: 2 },
});

import { defineConfig } from '@playwright/test';

import { playwrightOptions } from './e2e/support/playwrightOptions';

export default defineConfig({
  ...playwrightOptions,
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
});

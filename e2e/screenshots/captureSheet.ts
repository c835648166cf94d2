import { expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

/** Captures the open sheet, then closes it through its backdrop. */
export async function captureSheet(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);
  await page.mouse.click(195, 8);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

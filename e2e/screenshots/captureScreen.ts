import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { REPOSITORY_DIRECTORY } from '@/dev/scripts/python';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const SETTLE_DELAY_MS = 350;
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** The rules about names, roles and contrast. Those about a web page's landmarks do not apply. */
const ACCESSIBILITY_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    const context = Array.from(document.querySelectorAll('[role=dialog]')).at(-1) ?? document.body;
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(context, {
      runOnly: rules,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  }, ACCESSIBILITY_RULES);
}

/**
 * Saves `screenshots/<name>-<scheme>-<width>.png`, light and dark at 390 and 320 wide, and checks
 * accessibility. `height` makes the wider screenshot taller, to show a long screen whole.
 */
export async function captureScreen(page: Page, name: string, height = 844): Promise<void> {
  const originalViewport = page.viewportSize();
  for (const viewport of [NARROW_VIEWPORT, { width: 390, height }]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      if (viewport === NARROW_VIEWPORT) continue;
      expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
    }
  }
  if (originalViewport) await page.setViewportSize(originalViewport);
}

import { expect, type Locator, type Page } from '@playwright/test';

import type {} from '@/dev/DevControls';

/** One browser context that runs the app, as one person's phone. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens below the current one stay in the DOM, so every locator matches visible ones only. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getControl('button', name);
  }

  getField(label: string | RegExp): Locator {
    return this.getControl('textbox', label);
  }

  getSheet(title: string | RegExp): Locator {
    return this.getControl('dialog', title);
  }

  /** Sets a `DateTimeField` part, such as `Due date`, to `2027-03-12` or `19:00`. */
  async pickDateOrTime(label: string, value: string): Promise<void> {
    const button = this.getButton(new RegExp(`^${label}: `));
    await button.click();
    await this.page.getByLabel(`${label} picker`).fill(value);
    await button.click();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.evaluate((value) => {
      window.porchlightDev.services.network.store.setState({ isConnected: value });
    }, isConnected);
  }

  /** Waits until the outbox is sent and the latest rows are stored. */
  async synchronize(): Promise<void> {
    await this.page.evaluate(() => window.porchlightDev.synchronize());
  }

  async grantNotifications(): Promise<void> {
    await this.page.evaluate(() => {
      window.porchlightDev.services.push.store.setState({ permission: 'granted' });
      window.porchlightDev.simulateForeground();
    });
  }

  listDeliveredNudges() {
    return this.page.evaluate(() => window.porchlightDev.services.push.store.getState().delivered);
  }

  listScheduledNudges() {
    return this.page.evaluate(() => window.porchlightDev.services.push.store.getState().scheduled);
  }

  /** Launches the app at `path`, keeping what it has stored. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 45_000 });
    await expect(this.getText('One moment')).toBeHidden();
  }
}

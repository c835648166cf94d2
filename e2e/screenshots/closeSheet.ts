import { expect } from '@playwright/test';

import type { Phone } from '../support/Phone';

export async function closeSheet(phone: Phone): Promise<void> {
  await phone.getButton('Close').click({ position: { x: 10, y: 10 } });
  await expect(phone.getButton('Close')).toBeHidden();
}

import type { PurchaseResult } from '@/services/billing/BillingService';

import type { Phone } from './Phone';

/** Makes a change in the fake store, then foregrounds the app, which submits the new receipt. */
export async function changeStorePlan(
  phone: Phone,
  change: 'simulateCancel' | 'simulateLapse' | 'simulateRenewal',
): Promise<void> {
  await phone.page.evaluate((method) => {
    window.porchlightDev.services.billing[method]();
    window.porchlightDev.simulateForeground();
  }, change);
}

export async function setPurchaseOutcome(
  phone: Phone,
  purchaseOutcome: PurchaseResult['status'],
): Promise<void> {
  await phone.page.evaluate((outcome) => {
    window.porchlightDev.services.billing.store.setState({ purchaseOutcome: outcome });
    window.porchlightDev.simulateForeground();
  }, purchaseOutcome);
}

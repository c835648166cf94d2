import type { Session } from '@/lib/session/openSession';
import type { BillingService } from '@/services/billing/BillingService';

/** Has the server verify `receipt`, then pulls the plan that results. */
export async function submitReceipt({ api, sync }: Session, receipt: string): Promise<void> {
  await api.request('post', '/billing/receipts', { body: { receipt } });
  await sync.synchronize();
}

/**
 * Reports renewals, cancellations and approvals that happened in the store. It never rejects: the
 * store keeps the receipt for the next call, and Restore purchases shows the cause of a refusal.
 */
export async function submitStoreReceipt(billing: BillingService, session: Session): Promise<void> {
  try {
    const { receipt } = await billing.entitlement();
    if (receipt !== null) await submitReceipt(session, receipt);
  } catch {
    // Retried at the next launch, foreground or reconnection.
  }
}

import { useState } from 'react';

import { ApiError, getUserMessage, NetworkError } from '@/lib/api/errors';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { showToast } from '@/lib/toast';
import type { PurchaseResult, StorePlan } from '@/services/billing/BillingService';

import { PLAN_NAMES } from './currentPlan';
import { isEntitled } from './entitlement';
import { submitReceipt } from './submitStoreReceipt';

interface PurchaseNotice {
  /** A `pending` purchase resolves without the user; a `failed` one needs another attempt. */
  status: 'pending' | 'failed';
  message: string;
}

export const UNAVAILABLE_MESSAGE = 'Purchases aren’t available right now.';

const NOTICES: Record<PurchaseResult['status'], PurchaseNotice | null> = {
  purchased: null,
  cancelled: null,
  pending: {
    status: 'pending',
    message: 'Waiting for the store to approve this. Your plan starts as soon as it does.',
  },
  refused: {
    status: 'failed',
    message: 'The store declined the payment, so you weren’t charged. Check your payment method.',
  },
  unavailable: { status: 'failed', message: UNAVAILABLE_MESSAGE },
};

const UNDELIVERED_NOTICE: PurchaseNotice = {
  status: 'pending',
  message: 'Your purchase is safe with the store. Your plan starts once Porchlight is back online.',
};

interface Purchases {
  /** The outcome of the latest attempt, unless it succeeded or the user withdrew it. */
  notice: PurchaseNotice | null;
  purchasePlan(storePlan: StorePlan): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function usePurchases(): Purchases {
  const { billing, clock } = useServices();
  const session = useSession();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function purchasePlan({ id, plan }: StorePlan): Promise<void> {
    setNotice(null);
    const result = await billing.purchase(id);
    if (result.status !== 'purchased') return setNotice(NOTICES[result.status]);
    try {
      await submitReceipt(session, result.receipt);
      showToast({ message: `Welcome to ${PLAN_NAMES[plan]}.` });
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.isRefusal;
      setNotice(
        isRefusal ? { status: 'failed', message: getUserMessage(error) } : UNDELIVERED_NOTICE,
      );
    }
  }

  async function restorePurchases(): Promise<void> {
    setNotice(null);
    try {
      const { receipt } = await billing.restore();
      if (receipt !== null) await submitReceipt(session, receipt);
      else if (!(await session.sync.synchronize())) throw new NetworkError('The sync failed.');
    } catch (error) {
      return setNotice({ status: 'failed', message: getUserMessage(error) });
    }
    const profile = session.sync.getTable('user').get(session.userId);
    const hasPlan = profile !== undefined && isEntitled(profile, clock.getNow());
    showToast({ message: hasPlan ? 'Your plan is up to date.' : 'No running plan was found.' });
  }

  return { notice, purchasePlan, restorePurchases };
}

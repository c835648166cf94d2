import { addMonths, addYears, subMinutes } from 'date-fns';
import type { StateStorage } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';

import type {
  BillingService,
  PlanId,
  PurchaseResult,
  StoreEntitlement,
  StorePlan,
} from '@/services/billing/BillingService';
import type { Clock } from '@/services/clock/Clock';

import { createPersistedStore } from './createPersistedStore';

/** A receipt is this object as JSON, which the dev server's verifier parses. */
interface FakeSubscription extends Omit<StorePlan, 'id'> {
  subscriptionId: string;
  expiresAt: string;
  willRenew: boolean;
  issuedAt: string;
}

export interface FakeBillingState {
  /** `unavailable` also empties `getPlans`. */
  purchaseOutcome: PurchaseResult['status'];
  /** By user id: each app account has a store account of its own. */
  subscriptions: Partial<Record<string, FakeSubscription>>;
  pendingPlanId: PlanId | null;
}

/**
 * The `simulate` methods change the store's record only. An account without one is taken to have
 * the yearly household plan, as the paid sample accounts do.
 */
export interface FakeBillingService extends BillingService {
  store: StoreApi<FakeBillingState>;
  /** The plan runs to the end of its period and does not renew. */
  simulateCancel(): void;
  /** The plan ends at once. */
  simulateLapse(): void;
  /** Starts a new period, of the pending purchase if there is one. */
  simulateRenewal(): void;
}

const PLANS: Record<PlanId, Omit<StorePlan, 'id'>> = {
  household_yearly: { plan: 'household', billingPeriod: 'year', displayPrice: '$59.99' },
  household_monthly: { plan: 'household', billingPeriod: 'month', displayPrice: '$6.99' },
  founders_yearly: { plan: 'founders', billingPeriod: 'year', displayPrice: '$39.99' },
};

export function createFakeBillingService(
  clock: Clock,
  storage: StateStorage,
  getUserId: () => string,
): FakeBillingService {
  const store = createPersistedStore<FakeBillingState>('billing', storage, {
    purchaseOutcome: 'purchased',
    subscriptions: {},
    pendingPlanId: null,
  });

  function findSubscription(): FakeSubscription | undefined {
    return store.getState().subscriptions[getUserId()];
  }

  function startPeriod(terms: Omit<StorePlan, 'id'>): FakeSubscription {
    const now = clock.getNow();
    const periodEnd = terms.billingPeriod === 'year' ? addYears(now, 1) : addMonths(now, 1);
    return {
      ...terms,
      subscriptionId: `fake-${getUserId()}`,
      expiresAt: periodEnd.toISOString(),
      willRenew: true,
      issuedAt: now.toISOString(),
    };
  }

  function getSubscription(): FakeSubscription {
    return findSubscription() ?? startPeriod(PLANS.household_yearly);
  }

  /** `issuedAt` increases strictly, even if the clock stands still or was set back. */
  function issueReceipt(subscription: FakeSubscription): string {
    const previous = findSubscription();
    const earliestTime = previous ? Date.parse(previous.issuedAt) + 1 : 0;
    const issuedAt = new Date(Math.max(clock.getNow().getTime(), earliestTime)).toISOString();
    const issued = { ...subscription, issuedAt };
    store.setState(({ subscriptions }) => ({
      subscriptions: { ...subscriptions, [getUserId()]: issued },
    }));
    return JSON.stringify(issued);
  }

  function hasExpired({ expiresAt }: FakeSubscription): boolean {
    return Date.parse(expiresAt) <= clock.getNow().getTime();
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const subscription = findSubscription();
    if (!subscription) return { plan: 'solo', receipt: null };
    if (hasExpired(subscription) && subscription.willRenew) {
      return { plan: subscription.plan, receipt: issueReceipt(startPeriod(subscription)) };
    }
    return {
      plan: hasExpired(subscription) ? 'solo' : subscription.plan,
      receipt: JSON.stringify(subscription),
    };
  }

  return {
    store,
    async getPlans() {
      if (store.getState().purchaseOutcome === 'unavailable') return [];
      return (Object.keys(PLANS) as PlanId[]).map((id) => ({ id, ...PLANS[id] }));
    },
    async purchase(planId) {
      const status = store.getState().purchaseOutcome;
      store.setState({ pendingPlanId: status === 'pending' ? planId : null });
      if (status !== 'purchased') return { status };
      return { status, receipt: issueReceipt(startPeriod(PLANS[planId])) };
    },
    restore: getEntitlement,
    entitlement: getEntitlement,
    simulateCancel() {
      issueReceipt({ ...getSubscription(), willRenew: false });
    },
    simulateLapse() {
      // Backdated, so that the plan has also ended by a clock that runs slightly behind this one.
      const expiresAt = subMinutes(clock.getNow(), 5).toISOString();
      issueReceipt({ ...getSubscription(), willRenew: false, expiresAt });
    },
    simulateRenewal() {
      const { pendingPlanId } = store.getState();
      issueReceipt(startPeriod(pendingPlanId ? PLANS[pendingPlanId] : getSubscription()));
      store.setState({ pendingPlanId: null });
    },
  };
}

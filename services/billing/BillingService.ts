export type PlanId = 'household_monthly' | 'household_yearly' | 'founders_yearly';

export interface StorePlan {
  id: PlanId;
  plan: 'household' | 'founders';
  billingPeriod: 'month' | 'year';
  /** Formatted by the store in the user's currency, for example "$4.99". */
  displayPrice: string;
}

export type PurchaseResult =
  /** `receipt` is opaque to the app. The plan changes only after the server has verified it. */
  | { status: 'purchased'; receipt: string }
  /** The store awaits an approval or a payment; `entitlement` returns the receipt afterwards. */
  | { status: 'pending' }
  /** The user closed the store's dialog. */
  | { status: 'cancelled' }
  /** The store declined the payment. */
  | { status: 'refused' }
  /** No store is connected or reachable. */
  | { status: 'unavailable' };

/** The store's record of a subscription. Access is decided by the server, never by this value. */
export interface StoreEntitlement {
  plan: 'solo' | 'household' | 'founders';
  /** The latest receipt, also after a cancellation or a lapse. `null` if nothing was purchased. */
  receipt: string | null;
}

export interface BillingService {
  /** Empty if purchases are unavailable. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Reloads purchases from the store account, which may prompt the user to sign in to it. */
  restore(): Promise<StoreEntitlement>;
  /** Never prompts. */
  entitlement(): Promise<StoreEntitlement>;
}

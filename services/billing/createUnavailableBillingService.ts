import type { BillingService, StoreEntitlement } from './BillingService';

const NO_ENTITLEMENT: StoreEntitlement = { plan: 'solo', receipt: null };

/** The adapter for a build with no store connected. Plans then come only from operator grants. */
export function createUnavailableBillingService(): BillingService {
  return {
    getPlans: async () => [],
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => NO_ENTITLEMENT,
    entitlement: async () => NO_ENTITLEMENT,
  };
}

import type { Row } from '@/lib/sync/entities';
import { buildProfile, USER_ID } from '@/test-support/factories';

const PERIOD_END = '2028-03-09T14:41:00Z';

export function buildPaidProfile(overrides: Partial<Row<'user'>> = {}): Row<'user'> {
  return buildProfile({
    plan: 'household',
    planRenewsAt: PERIOD_END,
    entitledUntil: PERIOD_END,
    ...overrides,
  });
}

export function buildSubscription(
  overrides: Partial<Row<'subscription'>> = {},
): Row<'subscription'> {
  return {
    id: 'subscription',
    scopeId: USER_ID,
    source: 'store',
    plan: 'household',
    billingPeriod: 'year',
    displayPrice: '$59.99',
    expiresAt: PERIOD_END,
    willRenew: true,
    ...overrides,
  };
}

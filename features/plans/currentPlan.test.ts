import { buildProfile, NOW } from '@/test-support/factories';

import { describePlan, getCurrentPlan, getPlanName } from './currentPlan';
import { buildPaidProfile, buildSubscription } from './testSupport/factories';

it.each([
  [{}, 'Renews March 9, 2028 at $59.99 a year.'],
  [
    { plan: 'founders', displayPrice: '$39.99' },
    'Renews March 9, 2028 at $39.99 a year, locked in for life.',
  ],
  [{ willRenew: false }, 'Cancelled. It’s yours until March 9, 2028.'],
  [{ source: 'grant', willRenew: false }, 'Yours until March 9, 2028.'],
] as const)('describes a subscription with %j', (overrides, expected) => {
  const plan = getCurrentPlan(buildPaidProfile(), [buildSubscription(overrides)], NOW);

  expect(describePlan(plan, NOW)).toBe(expected);
});

it('is Solo from the instant at which the entitlement ends', () => {
  const expiresAt = NOW.toISOString();
  const profile = buildPaidProfile({ entitledUntil: expiresAt });

  const plan = getCurrentPlan(profile, [buildSubscription({ expiresAt })], NOW);

  expect(plan).toEqual({ kind: 'solo', endedAt: NOW });
});

it('has no description for a user who has never had a plan', () => {
  expect(describePlan(getCurrentPlan(buildProfile(), [], NOW), NOW)).toBeUndefined();
});

it('is a seat when the entitlement outlasts the own subscription', () => {
  const expired = buildSubscription({ expiresAt: '2027-01-01T00:00:00Z' });

  expect(getCurrentPlan(buildPaidProfile(), [expired], NOW).kind).toBe('seat');
});

it('is named after the subscription that runs longest', () => {
  const subscriptions = [
    buildSubscription({ expiresAt: '2027-04-01T00:00:00Z' }),
    buildSubscription({ plan: 'founders' }),
  ];

  expect(getPlanName(getCurrentPlan(buildPaidProfile(), subscriptions, NOW))).toBe('Founders');
});

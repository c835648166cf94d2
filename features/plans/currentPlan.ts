import type { Row } from '@/lib/sync/entities';
import { formatMonthDay } from '@/utils/formatDate';

export const PLAN_NAMES: Record<Row<'user'>['plan'], string> = {
  solo: 'Solo',
  household: 'Household',
  founders: 'Founders',
};

export type CurrentPlan =
  | { kind: 'own'; subscription: Row<'subscription'> }
  | { kind: 'seat' }
  | { kind: 'solo'; endedAt: Date | null };

/** The user's own running subscription comes before a seat in someone else's household. */
export function getCurrentPlan(
  { entitledUntil }: Row<'user'>,
  subscriptions: readonly Row<'subscription'>[],
  now: Date,
): CurrentPlan {
  const endsAt = entitledUntil === null ? null : new Date(entitledUntil);
  if (endsAt === null || endsAt <= now) return { kind: 'solo', endedAt: endsAt };
  const [subscription] = subscriptions
    .filter(({ expiresAt }) => new Date(expiresAt) > now)
    .sort((first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt));
  return subscription ? { kind: 'own', subscription } : { kind: 'seat' };
}

export function getPlanName(plan: CurrentPlan): string {
  if (plan.kind === 'own') return PLAN_NAMES[plan.subscription.plan];
  return plan.kind === 'seat' ? PLAN_NAMES.household : PLAN_NAMES.solo;
}

/** One sentence on the price and the next date. Undefined for a user who has never had a plan. */
export function describePlan(plan: CurrentPlan, now: Date): string | undefined {
  if (plan.kind === 'seat') return 'You’re covered through your household.';
  if (plan.kind === 'solo') {
    if (plan.endedAt === null) return undefined;
    return `Your paid plan ended ${formatMonthDay(plan.endedAt, now)}. Everything is still here.`;
  }
  const { source, willRenew, expiresAt, displayPrice, billingPeriod } = plan.subscription;
  const date = formatMonthDay(new Date(expiresAt), now);
  if (source === 'grant') return `Yours until ${date}.`;
  if (!willRenew) return `Cancelled. It’s yours until ${date}.`;
  const lockedPriceSuffix = plan.subscription.plan === 'founders' ? ', locked in for life' : '';
  return `Renews ${date} at ${displayPrice} a ${billingPeriod}${lockedPriceSuffix}.`;
}

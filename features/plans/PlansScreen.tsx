import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button, Card, Notice, Screen, ScreenTitle, Skeleton, Text } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import { useProfile, useRows } from '@/lib/sync/hooks';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import type { PlanId, StorePlan } from '@/services/billing/BillingService';

import {
  describePlan,
  getCurrentPlan,
  getPlanName,
  PLAN_NAMES,
  type CurrentPlan,
} from './currentPlan';
import { HouseholdSection } from './HouseholdSection';
import { PlanBenefits } from './PlanBenefits';
import { formatPrice, PlanOffers } from './PlanOffers';
import { UsageTiles } from './UsageTiles';
import { useHousehold } from './useHousehold';
import { UNAVAILABLE_MESSAGE, usePurchases } from './usePurchases';

export function PlansScreen(): ReactElement {
  const plan = getCurrentPlan(useProfile(), useRows('subscription'), useNow());
  // A new plan closes the offers and clears a pending notice.
  return <PlanDetails key={JSON.stringify(plan)} plan={plan} />;
}

function PlanDetails({ plan }: { plan: CurrentPlan }): ReactElement {
  const { billing } = useServices();
  const now = useNow();
  const household = useHousehold(plan);
  const { notice, purchasePlan, restorePurchases } = usePurchases();
  const isEntitled = plan.kind !== 'solo';
  const subscription = plan.kind === 'own' ? plan.subscription : null;

  const storeQuery = useQuery({ queryKey: ['storePlans'], queryFn: () => billing.getPlans() });
  useForegroundEffect(() => void storeQuery.refetch({ cancelRefetch: false }));
  const storePlans = storeQuery.data ?? [];
  const [isChoosing, setIsChoosing] = useState(!isEntitled);
  const [selectedId, setSelectedId] = useState<PlanId | null>(null);
  const isRenewingPlan = (storePlan: StorePlan): boolean =>
    subscription?.willRenew === true &&
    subscription.plan === storePlan.plan &&
    subscription.billingPeriod === storePlan.billingPeriod;
  const selectedPlan =
    storePlans.find(({ id }) => id === selectedId) ??
    storePlans.find(isRenewingPlan) ??
    storePlans[0];

  const actions = (
    <View className="gap-2">
      {notice && (
        <Notice
          role="alert"
          tint={notice.status === 'pending' ? 'yellow' : 'pink'}
          icon={notice.status === 'pending' ? 'time-outline' : 'alert-circle-outline'}
          message={notice.message}
        />
      )}
      {selectedPlan && !isChoosing && (
        <Button
          size="large"
          variant="secondary"
          label={subscription ? 'Change plan' : 'Get a plan of my own'}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {selectedPlan && isChoosing && (
        <Button
          size="large"
          label={
            isRenewingPlan(selectedPlan)
              ? 'This is your plan'
              : `Continue with ${PLAN_NAMES[selectedPlan.plan]}`
          }
          isDisabled={isRenewingPlan(selectedPlan)}
          onPress={() => purchasePlan(selectedPlan)}
        />
      )}
      <Button variant="ghost" label="Restore purchases" onPress={restorePurchases} />
    </View>
  );

  // The key scrolls back to the top, where the offers appear.
  return (
    <Screen key={String(isChoosing)} footer={isChoosing && actions}>
      <View className="gap-2.5">
        <ScreenTitle
          label="Your plan"
          title={getPlanName(plan)}
          subtitle={describePlan(plan, now)}
        />
        <OfflineBanner />
        <UsageTiles isEntitled={isEntitled} memberCount={household?.members.length ?? 1} />
        {isChoosing && storeQuery.isPending && <Skeleton cardCount={2} />}
        {isChoosing && !storeQuery.isPending && !selectedPlan && <UnavailableCard />}
        {isChoosing && selectedPlan && (
          <>
            {!household && <OwnershipNotice />}
            <PlanOffers
              storePlans={storePlans}
              selectedPlan={selectedPlan}
              onSelect={setSelectedId}
            />
            <Text variant="caption" className="px-1 text-center">
              Renews at {formatPrice(selectedPlan)} until you cancel in your phone’s subscription
              settings.
            </Text>
          </>
        )}
      </View>
      {(household !== null || isEntitled) && (
        <HouseholdSection household={household} isEntitled={isEntitled} />
      )}
      {!isChoosing && actions}
      {!isChoosing && subscription?.source === 'store' && subscription.willRenew && (
        <Text variant="caption" className="px-1 text-center">
          To cancel, open your phone’s subscription settings. Nothing is deleted when a plan ends.
        </Text>
      )}
    </Screen>
  );
}

function UnavailableCard(): ReactElement {
  return (
    <Card>
      <Text variant="section">Household</Text>
      <PlanBenefits />
      <Notice
        tint="yellow"
        icon="storefront-outline"
        lead={UNAVAILABLE_MESSAGE}
        message="If you already have a plan, Restore purchases brings it back."
      />
    </Card>
  );
}

/** Warns a member, before they pay, that only its owner's plan covers their household. */
function OwnershipNotice(): ReactElement | null {
  const circle = useRows('circle').find(({ isHousehold }) => isHousehold);
  const owner = usePeople().get(circle?.ownerId ?? '');
  if (!circle || !owner) return null;
  return (
    <Notice
      tint="blue"
      icon="home-outline"
      message={`To cover everyone in ${circle.name}, ${owner.name} needs to be the one who subscribes.`}
    />
  );
}

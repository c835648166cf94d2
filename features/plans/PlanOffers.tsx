import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ChoiceChips, Icon, Text } from '@/components/ui';
import type { PlanId, StorePlan } from '@/services/billing/BillingService';

import { PLAN_NAMES } from './currentPlan';
import { PlanBenefits } from './PlanBenefits';

const PERIOD_LABELS = { year: 'Yearly', month: 'Monthly' };

export function formatPrice({ displayPrice, billingPeriod }: StorePlan): string {
  return `${displayPrice} a ${billingPeriod}`;
}

interface PlanOffersProps {
  storePlans: readonly StorePlan[];
  selectedPlan: StorePlan;
  onSelect(planId: PlanId): void;
}

export function PlanOffers({ storePlans, selectedPlan, onSelect }: PlanOffersProps): ReactElement {
  const householdPlans = storePlans.filter(({ plan }) => plan === 'household');
  const householdPlan = selectedPlan.plan === 'household' ? selectedPlan : householdPlans[0];
  const foundersPlan = storePlans.find(({ plan }) => plan === 'founders');

  return (
    <View className="gap-2.5">
      {householdPlan && (
        <OfferCard
          storePlan={householdPlan}
          isSelected={householdPlan === selectedPlan}
          onSelect={onSelect}
          description={<PlanBenefits />}
        >
          <ChoiceChips
            label="Billing period"
            layout="fill"
            options={householdPlans.map(({ id, billingPeriod }) => ({
              value: id,
              label: PERIOD_LABELS[billingPeriod],
            }))}
            value={selectedPlan.id}
            onChange={onSelect}
          />
        </OfferCard>
      )}
      {foundersPlan && (
        <OfferCard
          storePlan={foundersPlan}
          isSelected={foundersPlan === selectedPlan}
          onSelect={onSelect}
          description={
            <Text variant="secondary">
              All of Household, yearly, at a launch price that stays yours for life.
            </Text>
          }
        />
      )}
    </View>
  );
}

interface OfferCardProps {
  storePlan: StorePlan;
  isSelected: boolean;
  onSelect(planId: PlanId): void;
  description: ReactNode;
  /** Controls, which go outside the pressable area. */
  children?: ReactNode;
}

function OfferCard(props: OfferCardProps): ReactElement {
  const { storePlan, isSelected } = props;
  const border = isSelected ? 'border-primary' : 'border-border';
  return (
    <View className={`gap-3 rounded-card border-[1.5px] bg-surface p-4 ${border}`}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => props.onSelect(storePlan.id)}
        className="gap-2 active:opacity-70"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="section" role="none">
              {PLAN_NAMES[storePlan.plan]}
            </Text>
            <Text variant="secondaryStrong">{formatPrice(storePlan)}</Text>
          </View>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'primary' : 'control-border'}
          />
        </View>
        {props.description}
      </Pressable>
      {props.children}
    </View>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, IconBadge, Text } from '@/components/ui';
import { PlanBenefits } from '@/features/plans/PlanBenefits';

/** `hasRecords` shortens the panel, and explains why the records below it are read-only. */
export function UpgradePanel({ hasRecords }: { hasRecords: boolean }): ReactElement {
  return (
    <Card tint="pink">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="heart-outline" tint="pink" isOnTint />
        <Text variant="cardTitle" role="heading" className="flex-1">
          Care comes with Household
        </Text>
      </View>
      <Text variant="secondary">
        {hasRecords
          ? 'These are read-only without a plan. Reminders continue, and you can still offer to drive.'
          : 'Know when a medication is running low, and who’s driving to the next appointment.'}
      </Text>
      {!hasRecords && <PlanBenefits />}
      <Button label="See plans" onPress={() => router.push('/plans')} />
    </Card>
  );
}

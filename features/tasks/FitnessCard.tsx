import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconBadge, ProgressBar, RowGroup, Text } from '@/components/ui';
import { STEP_GOAL } from '@/features/nudges/delivery/applyFitnessRule';
import { describeFitnessRule } from '@/features/nudges/health/describeFitnessRule';
import { useDailyActivity } from '@/features/nudges/health/useDailyActivity';
import { HealthRow } from '@/features/nudges/settings/HealthRow';
import { useHealthSetting } from '@/features/nudges/settings/useHealthSetting';
import { formatCount } from '@/utils/text';

/** Today's activity, or the switch that allows reading it. */
export function FitnessCard(): ReactElement {
  const { isEnabled } = useHealthSetting();
  if (isEnabled) return <ActivityCard />;
  return (
    <RowGroup>
      <HealthRow />
    </RowGroup>
  );
}

function describeSteps(steps: number | null): string {
  if (steps === null) return 'Until your phone has a step count, this nudges at its usual time.';
  return steps >= STEP_GOAL
    ? 'You’ve moved plenty, so there’s no nudge today.'
    : describeFitnessRule();
}

function ActivityCard(): ReactElement | null {
  const activity = useDailyActivity();
  if (!activity) return null;
  const { steps, workoutMinutes } = activity;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconBadge icon="walk-outline" tint="pink" />
        <View className="flex-1">
          <Text variant="cardTitle">
            {steps === null ? 'No step count yet' : `${steps.toLocaleString()} steps today`}
          </Text>
          {workoutMinutes ? (
            <Text variant="secondary">{formatCount(workoutMinutes, 'workout minute')}</Text>
          ) : null}
        </View>
      </View>
      {steps !== null && <ProgressBar label="Steps today" fraction={steps / STEP_GOAL} />}
      <Text variant="secondary">{describeSteps(steps)} These figures stay on this phone.</Text>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { IconBadge, ListRow, RowGroup } from '@/components/ui';

import { describeFitnessRule } from '../health/describeFitnessRule';

/** Shown before the system asks for access to steps and workouts. */
export function HealthExplanation(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title="Only on a low-step day"
        subtitle={describeFitnessRule()}
        leading={<IconBadge icon="walk-outline" tint="pink" />}
      />
      <ListRow
        title="Stays on this phone"
        subtitle="Steps and workouts are never sent to us or to your circles."
        leading={<IconBadge icon="lock-closed-outline" />}
      />
      <ListRow
        title="Entirely optional"
        subtitle="Without it, fitness tasks nudge at the time you set."
        leading={<IconBadge icon="time-outline" tint="blue" />}
      />
    </RowGroup>
  );
}

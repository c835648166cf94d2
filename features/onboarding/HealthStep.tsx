import type { ReactElement } from 'react';

import { Button, RowGroup, StepScreen } from '@/components/ui';
import { HealthExplanation } from '@/features/nudges/settings/HealthExplanation';
import { HealthRow } from '@/features/nudges/settings/HealthRow';

import type { OnboardingStepProps } from './OnboardingStepProps';

export function HealthStep({ progress, onDone }: OnboardingStepProps): ReactElement {
  return (
    <StepScreen
      {...progress}
      title="Already been active?"
      subtitle="With your step count, a fitness nudge skips the days you don’t need it."
      footer={<Button size="large" label="Finish" onPress={onDone} />}
    >
      <RowGroup>
        <HealthRow />
      </RowGroup>
      <HealthExplanation />
    </StepScreen>
  );
}

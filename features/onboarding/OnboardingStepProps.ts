import type { ComponentProps } from 'react';

import type { StepScreen } from '@/components/ui';

export interface OnboardingStepProps {
  /** The props that place the step in the progress bar. */
  progress: Pick<
    ComponentProps<typeof StepScreen>,
    'stepIndex' | 'stepCount' | 'onStepChange' | 'canExit'
  >;
  /** Opens the next step, or ends onboarding after the last one. */
  onDone(): unknown;
}

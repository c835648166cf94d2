import type { ComponentProps } from 'react';

import type { StepScreen } from '@/components/ui';

export type StepProps = Pick<
  ComponentProps<typeof StepScreen>,
  'stepIndex' | 'stepCount' | 'onStepChange'
>;

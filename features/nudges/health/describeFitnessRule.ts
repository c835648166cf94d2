import { FITNESS_CLOCK_TIME, STEP_GOAL } from '../delivery/applyFitnessRule';
import { formatClockTime } from '../formatQuietHours';

export function describeFitnessRule(): string {
  return `One nudge at ${formatClockTime(FITNESS_CLOCK_TIME)}, and none once you’ve passed ${STEP_GOAL.toLocaleString()} steps.`;
}

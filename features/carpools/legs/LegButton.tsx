import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useNow } from '@/lib/runtime';

import type { Ride } from '../rides';
import { formatActionName } from '../wording';

type LegButtonProps = ComponentProps<typeof Button> & { ride: Ride };

/** A screen shows several legs with the same buttons, so each accessible name includes its leg. */
export function LegButton({ ride, ...buttonProps }: LegButtonProps): ReactElement {
  const accessibilityLabel = formatActionName(buttonProps.label, ride, useNow());
  return <Button {...buttonProps} accessibilityLabel={accessibilityLabel} />;
}

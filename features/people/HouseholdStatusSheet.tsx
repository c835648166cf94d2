import type { ReactElement } from 'react';

import { ConfirmSheet, type SheetProps } from '@/components/ui';
import { buildUpdate } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';

import { MAX_HOUSEHOLD_SEATS, type Circle } from './circles';

interface HouseholdStatusSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  circle: Circle;
  /** The value of `circle.isHousehold` after the confirmation. */
  isHousehold: boolean;
}

export function HouseholdStatusSheet({
  circle,
  isHousehold,
  ...sheetProps
}: HouseholdStatusSheetProps): ReactElement {
  const sync = useSync();
  const wording = isHousehold
    ? {
        title: `Make ${circle.name} your household?`,
        message: `A household holds up to ${MAX_HOUSEHOLD_SEATS} people with accounts, who share your plan. You can own only one.`,
        confirmLabel: 'Make it my household',
      }
    : {
        title: 'Not your household?',
        message:
          'Everyone and everything stays in the circle, but its members stop sharing your plan.',
        confirmLabel: 'Make it an ordinary circle',
      };
  return (
    <ConfirmSheet
      {...sheetProps}
      {...wording}
      isDestructive={false}
      onConfirm={() => sync.enqueue(buildUpdate('circle', circle.id, { isHousehold }))}
    />
  );
}

import type { ReactElement } from 'react';

import type { SheetProps } from '@/components/ui';
import { PersonPickerSheet } from '@/features/people/PersonPickerSheet';

interface AssigneeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  scopeId: string;
  assigneeId: string | null;
  onChange(assigneeId: string | null): unknown;
}

export function AssigneeSheet({
  assigneeId,
  onChange,
  ...pickerProps
}: AssigneeSheetProps): ReactElement {
  return (
    <PersonPickerSheet
      {...pickerProps}
      title="Who’ll look after it?"
      subtitle="They get the reminders. Marking it picked up needs a plan."
      mode="single"
      nobodyLabel="No one in particular"
      isEligible={(person) => person.hasAccount}
      selectedIds={assigneeId ? [assigneeId] : []}
      onChange={([personId]) => onChange(personId ?? null)}
    />
  );
}

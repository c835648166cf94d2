import type { ReactElement } from 'react';

import { AssigneeSheet, type AssigneeSheetProps } from '@/features/people/AssigneeSheet';

export function RefillAssigneeSheet(props: AssigneeSheetProps): ReactElement {
  return (
    <AssigneeSheet
      title="Who’ll look after it?"
      subtitle="They get the reminders. If they have no plan, you’ll mark it picked up for them."
      nobodyLabel="No one in particular"
      isEligible={(person) => person.hasAccount}
      {...props}
    />
  );
}

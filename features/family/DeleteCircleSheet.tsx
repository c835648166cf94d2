import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmSheet, Notice, type SheetProps } from '@/components/ui';
import { formatPeople, type Circle } from '@/features/people/circles';
import { useCirclePeople } from '@/features/people/useCircles';
import { useOnlineCommand } from '@/features/people/useOnlineCommand';
import { showToast } from '@/lib/toast';

interface DeleteCircleSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  circle: Circle;
}

export function DeleteCircleSheet({ circle, ...sheetProps }: DeleteCircleSheetProps): ReactElement {
  const runOnlineCommand = useOnlineCommand();
  const accountHolders = useCirclePeople(circle.id).filter((person) => person.hasAccount);

  async function deleteCircle(): Promise<void> {
    await runOnlineCommand(async (api) => {
      await api.request('delete', '/circles/{circle_id}', { path: { circle_id: circle.id } });
      router.dismissTo('/family');
    });
    showToast({ message: `${circle.name} was deleted.` });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Delete ${circle.name}?`}
      message={`${formatPeople(accountHolders)} will lose its carpools, shared lists, tasks and care records, and the people added to it by name. This can’t be undone.`}
      confirmLabel="Delete circle"
      cancelLabel="Keep it"
      onConfirm={deleteCircle}
    >
      <Notice
        tint="green"
        icon="calendar-outline"
        message="Shared calendars go back to their owners."
      />
      {circle.isHousehold && accountHolders.length > 1 && (
        <Notice tint="yellow" icon="home-outline" message="The others stop sharing your plan." />
      )}
    </ConfirmSheet>
  );
}

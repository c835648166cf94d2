import type { ReactElement } from 'react';

import { ConfirmSheet, type SheetProps } from '@/components/ui';
import type { Circle } from '@/features/people/circles';
import type { Person } from '@/features/people/people';
import { useOnlineCommand } from '@/features/people/useOnlineCommand';
import { buildDelete } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';
import { enqueueWithUndo, showToast } from '@/lib/toast';

interface RemoveMemberSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  circle: Circle;
  person: Person;
  /** Called before the member's rows disappear, so that a screen that shows them can close. */
  onRemoving(): void;
}

/** Confirms leaving when `person` is the user, and otherwise their removal. */
export function RemoveMemberSheet({
  circle,
  person,
  onRemoving,
  ...sheetProps
}: RemoveMemberSheetProps): ReactElement {
  const sync = useSync();
  const runOnlineCommand = useOnlineCommand();
  const toastMessage = person.isMe
    ? `You left ${circle.name}.`
    : `${person.name} is no longer in ${circle.name}.`;

  async function removeAccountHolder(): Promise<void> {
    await runOnlineCommand(async (api) => {
      await api.request('delete', '/circles/{circle_id}/members/{person_id}', {
        path: { circle_id: circle.id, person_id: person.id },
      });
      onRemoving();
    });
    showToast({ message: toastMessage });
  }

  async function removeTrackedPerson(): Promise<void> {
    const edits = sync
      .getRows('circleMember')
      .filter(({ scopeId, personId }) => scopeId === circle.id && personId === person.id)
      .map((member) => buildDelete('circleMember', member.id));
    onRemoving();
    await enqueueWithUndo(sync, toastMessage, ...edits);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={person.isMe ? `Leave ${circle.name}?` : `Remove ${person.name} from ${circle.name}?`}
      message={describeConsequences(circle, person)}
      confirmLabel={person.isMe ? 'Leave circle' : 'Remove'}
      onConfirm={person.hasAccount ? removeAccountHolder : removeTrackedPerson}
    />
  );
}

function describeConsequences(circle: Circle, person: Person): string {
  if (!person.hasAccount) {
    return 'They come off this circle’s rides and assignments, and their refills and care shuttles in it are deleted.';
  }
  const message = person.isMe
    ? 'You’ll stop seeing its rides, lists, tasks and care records. Your drives reopen, your assignments clear, and calendars you shared come back to you.'
    : 'They’ll stop seeing its rides, lists, tasks and care records. Their drives reopen, their assignments clear, and calendars they shared go back to them.';
  return circle.isHousehold ? `${message} This frees a seat in the household’s plan.` : message;
}

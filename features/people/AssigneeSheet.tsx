import { addDays } from 'date-fns';
import type { ReactElement } from 'react';

import type { SheetProps } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { formatCount } from '@/utils/text';

import type { Person } from './people';
import { PersonPickerSheet } from './PersonPickerSheet';

export interface AssigneeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'subtitle'> {
  scopeId: string;
  assigneeId: string | null;
  onChange(assigneeId: string | null): unknown;
  title?: string;
  nobodyLabel?: string;
  /** Describes another account holder while `scopeId` is private. */
  nonReaderLabel?: string;
  isEligible?(person: Person): boolean;
}

/** Chooses an assignee, and shows each person's workload or who is nudged for them. */
export function AssigneeSheet({
  assigneeId,
  onChange,
  title = 'Who’s on it?',
  nobodyLabel = 'Anyone',
  nonReaderLabel = 'Can’t see this · you get the nudge',
  ...pickerProps
}: AssigneeSheetProps): ReactElement {
  const { sync, userId } = useSession();
  const weekEnd = addDays(useNow(), 7);
  const { scopeId } = pickerProps;

  function describeWorkload(personId: string): string {
    const dueCount = [
      ...sync.getRows('task').filter((task) => task.assigneeId === personId && !task.doneAt),
      ...sync.getRows('checklistItem').filter((item) => item.assigneeId === personId && !item.done),
    ].filter(({ dueAt }) => dueAt !== null && new Date(dueAt) < weekEnd).length;
    return dueCount === 0 ? 'Nothing due this week' : `${formatCount(dueCount, 'thing')} this week`;
  }

  function describePerson(person: Person): string {
    if (person.hasAccount) {
      return person.isMe || scopeId !== userId ? describeWorkload(person.id) : nonReaderLabel;
    }
    const members = sync.getRows('circleMember').filter((member) => member.scopeId === scopeId);
    const guardianId = members.find((member) => member.personId === person.id)?.guardianId;
    const guardian = members.find((member) => member.personId === guardianId);
    const isOwnNudge = !guardian || guardian.personId === userId;
    return `No account · ${isOwnNudge ? 'you get' : `${guardian.name} gets`} the nudge`;
  }

  return (
    <PersonPickerSheet
      {...pickerProps}
      title={title}
      mode="single"
      nobodyLabel={nobodyLabel}
      selectedIds={assigneeId ? [assigneeId] : []}
      describePerson={describePerson}
      onChange={([personId]) => onChange(personId ?? null)}
    />
  );
}

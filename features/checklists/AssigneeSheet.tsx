import { addDays } from 'date-fns';
import type { ReactElement } from 'react';

import type { SheetProps } from '@/components/ui';
import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import type { Person } from '@/features/people/people';
import { PersonPickerSheet } from '@/features/people/PersonPickerSheet';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { formatCount } from '@/utils/text';

import type { ChecklistItem } from './checklist';

interface AssigneeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  scopeId: string;
  item: Pick<ChecklistItem, 'text' | 'assigneeId'>;
  onAssign(assigneeId: string | null): unknown;
}

export function AssigneeSheet({ item, onAssign, ...sheetProps }: AssigneeSheetProps): ReactElement {
  const { sync, userId } = useSession();
  const weekEnd = addDays(useNow(), 7);
  const isPrivate = sheetProps.scopeId === userId;

  function describeWorkload(personId: string): string {
    const dueCount = [
      ...sync.getRows('task').filter((task) => task.assigneeId === personId && !task.doneAt),
      ...sync.getRows('checklistItem').filter((each) => each.assigneeId === personId && !each.done),
    ].filter((row) => (getSeriesStart(row) ?? weekEnd) < weekEnd).length;
    return dueCount === 0 ? 'Nothing due this week' : `${formatCount(dueCount, 'thing')} this week`;
  }

  function describePerson(person: Person): string {
    if (person.isMe || (person.hasAccount && !isPrivate)) return describeWorkload(person.id);
    if (person.hasAccount) return 'Can’t see this list · you get the nudge';

    const members = sync
      .getRows('circleMember')
      .filter((row) => row.scopeId === sheetProps.scopeId);
    const guardianId = members.find((member) => member.personId === person.id)?.guardianId;
    const guardian = members.find((member) => member.personId === guardianId);
    const isOwnNudge = !guardian || guardian.personId === userId;
    return `No account · ${isOwnNudge ? 'you get' : `${guardian.name} gets`} the nudge`;
  }

  return (
    <PersonPickerSheet
      {...sheetProps}
      title="Who’s on it?"
      subtitle={item.text}
      mode="single"
      nobodyLabel="Anyone"
      selectedIds={item.assigneeId ? [item.assigneeId] : []}
      describePerson={describePerson}
      onChange={([assigneeId]) => onAssign(assigneeId ?? null)}
    />
  );
}

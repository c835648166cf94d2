import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Avatar, SelectField } from '@/components/ui';
import { AssigneeSheet } from '@/features/people/AssigneeSheet';
import { getPersonLabel } from '@/features/people/people';
import { SharingField } from '@/features/people/SharingField';
import { usePeople } from '@/features/people/usePeople';
import { useSession } from '@/lib/session/SessionContext';
import { useRows } from '@/lib/sync/hooks';

import { useAssigneeScope } from '../useAssigneeScope';
import type { TaskFormValues } from './taskFormValues';

interface PeopleFieldsProps {
  control: Control<TaskFormValues>;
  /** Only a task's owner can change its scope. */
  canMove: boolean;
}

/** The assignee and the scope. Each follows the other, so that an assignee can see their task. */
export function PeopleFields({ control, canMove }: PeopleFieldsProps): ReactElement {
  const { userId } = useSession();
  const people = usePeople();
  const members = useRows('circleMember');
  const getAssigneeScope = useAssigneeScope();
  const { field: assigneeId } = useController({ control, name: 'assigneeId' });
  const { field: scopeId } = useController({ control, name: 'scopeId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const assignee = people.get(assigneeId.value ?? '');
  const nobodyLabel = scopeId.value === userId ? 'No one in particular' : 'Anyone';

  function changeAssignee(personId: string | null): void {
    assigneeId.onChange(personId);
    if (scopeId.value === userId) scopeId.onChange(getAssigneeScope(personId));
  }

  function changeScope(newScopeId: string): void {
    const keepsAssignee =
      newScopeId === userId
        ? getAssigneeScope(assigneeId.value) === userId
        : members.some(
            (member) => member.scopeId === newScopeId && member.personId === assigneeId.value,
          );
    scopeId.onChange(newScopeId);
    if (!keepsAssignee) assigneeId.onChange(null);
  }

  return (
    <>
      <SelectField
        label="Who’s on it"
        value={assignee ? getPersonLabel(assignee) : null}
        placeholder={nobodyLabel}
        leading={assignee && <Avatar name={assignee.name} color={assignee.color} size="small" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {canMove && <SharingField scopeId={scopeId.value} onChange={changeScope} />}
      <AssigneeSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        scopeId={scopeId.value}
        assigneeId={assignee?.id ?? null}
        nobodyLabel={nobodyLabel}
        nonReaderLabel="Shares it with their circle"
        onChange={changeAssignee}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { Avatar, SelectField } from '@/components/ui';
import { getPersonLabel } from '@/features/people/people';
import { PersonPickerSheet } from '@/features/people/PersonPickerSheet';
import { usePeople } from '@/features/people/usePeople';

interface PersonFieldProps {
  scopeId: string;
  /** Empty while nobody is chosen. */
  personId: string;
  onChange(personId: string): void;
  error?: string;
}

/** Chooses the person who is cared for. */
export function PersonField({
  scopeId,
  personId,
  onChange,
  error,
}: PersonFieldProps): ReactElement {
  const person = usePeople().get(personId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Who it’s for"
        value={person ? getPersonLabel(person) : null}
        leading={person && <Avatar size="small" name={person.name} color={person.color} />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <PersonPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Who’s it for?"
        mode="single"
        scopeId={scopeId}
        selectedIds={[personId]}
        onChange={([selectedId]) => onChange(selectedId ?? '')}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/ui';
import { findPeople, getPersonLabel } from '@/features/people/people';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { PersonPickerSheet } from '@/features/people/PersonPickerSheet';
import { usePeople } from '@/features/people/usePeople';
import { formatList } from '@/utils/text';

import { haveSamePeople } from './audience';

interface PeopleFieldProps {
  label: string;
  hint?: string;
  scopeId: string;
  personIds: readonly string[];
  /** Called when the sheet closes on a different choice of at least one person. */
  onChange(personIds: string[]): void;
}

export function PeopleField({
  label,
  hint,
  scopeId,
  personIds,
  onChange,
}: PeopleFieldProps): ReactElement {
  const names = findPeople(usePeople(), personIds).map(getPersonLabel);
  const [isOpen, setIsOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function openSheet(): void {
    setSelectedIds([...personIds]);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    if (selectedIds.length > 0 && !haveSamePeople(selectedIds, personIds)) onChange(selectedIds);
  }

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        value={formatList(names) || null}
        leading={<PersonAvatars personIds={personIds} />}
        onPress={openSheet}
      />
      <PersonPickerSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        subtitle="Choose at least one person."
        scopeId={scopeId}
        mode="multiple"
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import {
  Avatar,
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  Sheet,
  type SheetProps,
} from '@/components/ui';

import { getPersonLabel, type Person } from './people';
import { useScopePeople } from './usePeople';

interface PersonPickerSheetProps extends Omit<SheetProps, 'children'> {
  /** The scope of the row that will name the person: a circle's id, or the user's. */
  scopeId: string;
  /** `single` closes the sheet on a choice. */
  mode: 'single' | 'multiple';
  selectedIds: readonly string[];
  onChange(personIds: string[]): unknown;
  /** Adds a row that selects nobody, such as "Anyone". */
  nobodyLabel?: string;
  isEligible?(person: Person): boolean;
  describePerson?(person: Person): string | undefined;
}

export function PersonPickerSheet({
  scopeId,
  mode,
  selectedIds,
  onChange,
  nobodyLabel,
  isEligible = () => true,
  describePerson,
  ...sheetProps
}: PersonPickerSheetProps): ReactElement {
  const people = useScopePeople(scopeId).filter(isEligible);
  const role = mode === 'single' ? 'radio' : 'checkbox';

  function selectPeople(personIds: string[]): unknown {
    if (mode === 'single') sheetProps.onClose();
    return onChange(personIds);
  }

  function togglePerson(personId: string): unknown {
    if (mode === 'single') return selectPeople([personId]);
    const otherIds = selectedIds.filter((id) => id !== personId);
    return selectPeople(selectedIds.includes(personId) ? otherIds : [...otherIds, personId]);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {people.map((person) => (
          <ListRow
            key={person.id}
            title={getPersonLabel(person)}
            subtitle={describePerson?.(person)}
            leading={<Avatar name={person.name} color={person.color} />}
            selection={{ role, isSelected: selectedIds.includes(person.id) }}
            onPress={() => togglePerson(person.id)}
          />
        ))}
        {nobodyLabel && (
          <ListRow
            title={nobodyLabel}
            leading={<IconBadge icon="people-outline" />}
            selection={{ role, isSelected: selectedIds.length === 0 }}
            onPress={() => selectPeople([])}
          />
        )}
      </RowGroup>
      {mode === 'multiple' && <Button size="large" label="Done" onPress={sheetProps.onClose} />}
    </Sheet>
  );
}

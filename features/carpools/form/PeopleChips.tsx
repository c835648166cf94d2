import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Chip, Field, Sheet, type FieldProps } from '@/components/ui';
import { AddPersonForm } from '@/features/people/AddPersonForm';
import { getPersonLabel, type Person } from '@/features/people/people';

interface PeopleChipsProps extends Omit<FieldProps, 'children'> {
  circleId: string;
  people: readonly Person[];
  selectedIds: readonly string[];
  onChange(personIds: string[]): void;
  addLabel: string;
  /** Members who are offered in the sheet behind `addLabel` instead of as chips. */
  otherPeople?: readonly Person[];
}

/** Toggles each person in one tap, and adds a tracked person to the circle on the spot. */
export function PeopleChips({
  circleId,
  people,
  selectedIds,
  onChange,
  addLabel,
  otherPeople = [],
  ...fieldProps
}: PeopleChipsProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);

  function togglePerson(personId: string): void {
    const otherIds = selectedIds.filter((id) => id !== personId);
    onChange(selectedIds.includes(personId) ? otherIds : [...otherIds, personId]);
  }

  function addPerson(personId: string): void {
    setIsAdding(false);
    togglePerson(personId);
  }

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {people.map((person) => (
          <Chip
            key={person.id}
            role="checkbox"
            label={getPersonLabel(person)}
            isSelected={selectedIds.includes(person.id)}
            onPress={() => togglePerson(person.id)}
            className="max-w-full"
          />
        ))}
        <Button variant="ghost" icon="add" label={addLabel} onPress={() => setIsAdding(true)} />
      </View>
      <Sheet isOpen={isAdding} onClose={() => setIsAdding(false)} title={addLabel}>
        {otherPeople.length > 0 && (
          <Field label="Already in this circle">
            <View className="flex-row flex-wrap gap-2">
              {otherPeople.map(({ id, name }) => (
                <Chip key={id} label={name} onPress={() => addPerson(id)} className="max-w-full" />
              ))}
            </View>
          </Field>
        )}
        <AddPersonForm scopeId={circleId} onAdded={addPerson} />
      </Sheet>
    </Field>
  );
}

import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Icon,
  ListRow,
  RowGroup,
  Sheet,
  type IconName,
  type SheetProps,
} from '@/components/ui';
import { showErrorToast } from '@/lib/toast';

import { AddPersonForm } from './AddPersonForm';
import { getPersonLabel, type Person } from './people';
import { useCirclePeople } from './useCircles';

/** What `isEligible` is asked about, to decide whether a tracked person can be added. */
const NEW_TRACKED_PERSON: Person = {
  id: '',
  name: '',
  color: 'green',
  isMe: false,
  hasAccount: false,
};

interface PersonPickerSheetProps extends Omit<SheetProps, 'children'> {
  /** The scope of the row that will name the person: a circle's id, or the user's. */
  scopeId: string;
  /** `single` closes the sheet on a choice. */
  mode: 'single' | 'multiple';
  selectedIds: readonly string[];
  onChange(personIds: string[]): unknown;
  /** Adds a row that selects nobody, such as "Anyone". */
  nobodyLabel?: string;
  /** "Add someone" is offered only if this accepts a new tracked person. */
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
  const people = useCirclePeople(scopeId).filter(isEligible);
  const [isAdding, setIsAdding] = useState(false);
  const addedPersonId = useRef<string | null>(null);
  const role = mode === 'single' ? 'radio' : 'checkbox';

  function closeSheet(): void {
    setIsAdding(false);
    sheetProps.onClose();
  }

  function selectPeople(personIds: string[]): unknown {
    if (mode === 'single') closeSheet();
    return onChange(personIds);
  }

  function togglePerson(personId: string): unknown {
    if (mode === 'single') return selectPeople([personId]);
    const otherIds = selectedIds.filter((id) => id !== personId);
    return selectPeople(selectedIds.includes(personId) ? otherIds : [...otherIds, personId]);
  }

  // Waits for a render that includes the added person, so that `onChange` knows them too.
  const selectAddedPerson = useEffectEvent(() => {
    const person = people.find(({ id }) => id === addedPersonId.current);
    if (!person) return;
    addedPersonId.current = null;
    Promise.resolve(togglePerson(person.id)).catch(showErrorToast);
  });
  useEffect(() => selectAddedPerson());

  return (
    <Sheet {...sheetProps} onClose={closeSheet}>
      {isAdding ? (
        <>
          <AddPersonForm
            scopeId={scopeId}
            onAdded={(personId) => {
              addedPersonId.current = personId;
              setIsAdding(false);
            }}
          />
          <Button variant="ghost" label="Back to the list" onPress={() => setIsAdding(false)} />
        </>
      ) : (
        <>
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
                leading={<IconAvatar icon="people-outline" />}
                selection={{ role, isSelected: selectedIds.length === 0 }}
                onPress={() => selectPeople([])}
              />
            )}
            {isEligible(NEW_TRACKED_PERSON) && (
              <ListRow
                title="Add someone"
                titleColor="primary"
                leading={<IconAvatar icon="add" />}
                onPress={() => setIsAdding(true)}
              />
            )}
          </RowGroup>
          {mode === 'multiple' && <Button size="large" label="Done" onPress={closeSheet} />}
        </>
      )}
    </Sheet>
  );
}

function IconAvatar({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-inset">
      <Icon name={icon} size={18} color="foreground-muted" />
    </View>
  );
}

import { useState, type ReactElement } from 'react';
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

interface PersonListProps extends Pick<SheetProps, 'onClose'> {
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

type PersonPickerSheetProps = PersonListProps & Omit<SheetProps, 'children'>;

export function PersonPickerSheet({
  isOpen,
  title,
  subtitle,
  ...listProps
}: PersonPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={listProps.onClose} title={title} subtitle={subtitle}>
      <PersonList {...listProps} />
    </Sheet>
  );
}

function PersonList({
  scopeId,
  mode,
  selectedIds,
  onChange,
  onClose,
  nobodyLabel,
  isEligible = () => true,
  describePerson,
}: PersonListProps): ReactElement {
  const people = useCirclePeople(scopeId).filter(isEligible);
  const [isAdding, setIsAdding] = useState(false);
  const role = mode === 'single' ? 'radio' : 'checkbox';

  function selectPeople(personIds: string[]): unknown {
    if (mode === 'single') onClose();
    return onChange(personIds);
  }

  function togglePerson(personId: string): unknown {
    if (mode === 'single') return selectPeople([personId]);
    const otherIds = selectedIds.filter((id) => id !== personId);
    return selectPeople(selectedIds.includes(personId) ? otherIds : [...otherIds, personId]);
  }

  if (isAdding) {
    return (
      <>
        <AddPersonForm
          scopeId={scopeId}
          onAdded={(personId) => {
            setIsAdding(false);
            return togglePerson(personId);
          }}
        />
        <Button variant="ghost" label="Back to the list" onPress={() => setIsAdding(false)} />
      </>
    );
  }

  return (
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
      {mode === 'multiple' && <Button size="large" label="Done" onPress={onClose} />}
    </>
  );
}

function IconAvatar({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-inset">
      <Icon name={icon} size={18} color="foreground-muted" />
    </View>
  );
}

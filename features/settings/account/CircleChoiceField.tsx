import { useState, type ReactElement } from 'react';

import { Avatar, IconBadge, ListRow, RowGroup, SelectField, Sheet } from '@/components/ui';

import { describeChoice, type NewOwnerIds, type OwnedCircle } from './ownedCircles';

interface CircleChoiceFieldProps {
  circle: OwnedCircle;
  newOwnerIds: NewOwnerIds;
  onChange(newOwnerIds: NewOwnerIds): void;
  isErrorShown: boolean;
}

/** Chooses between a new owner for `circle` and its deletion. */
export function CircleChoiceField({
  circle,
  newOwnerIds,
  onChange,
  isErrorShown,
}: CircleChoiceFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choice = describeChoice(circle, newOwnerIds);

  function selectOwner(newOwnerId: string | null): void {
    setIsSheetOpen(false);
    onChange({ ...newOwnerIds, [circle.id]: newOwnerId });
  }

  return (
    <>
      <SelectField
        label={circle.name}
        value={choice}
        placeholder="Hand it over or delete it"
        error={isErrorShown && choice === null ? 'Choose what happens to this circle.' : null}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`Who takes over ${circle.name}?`}
        subtitle="Its rides, lists and tasks carry on with them."
      >
        <RowGroup>
          {circle.candidates.map(({ personId, name, color }) => (
            <ListRow
              key={personId}
              title={name}
              leading={<Avatar name={name} color={color} />}
              selection={{ role: 'radio', isSelected: newOwnerIds[circle.id] === personId }}
              onPress={() => selectOwner(personId)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Nobody, delete it"
            subtitle="Its rides, lists, tasks and care records go for everyone"
            titleColor="tint-pink-foreground"
            leading={<IconBadge icon="trash-outline" tint="pink" />}
            selection={{ role: 'radio', isSelected: newOwnerIds[circle.id] === null }}
            onPress={() => selectOwner(null)}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { useCirclePeople } from '@/features/people/useCircles';

import { PeopleChips } from './PeopleChips';
import type { RideValues } from './rideValues';

/**
 * A tracked person can ride or drive but not both. Most are children, so they appear among the
 * candidates only once they have been added as a guest driver.
 */
export function PeopleFields({ control }: { control: Control<RideValues> }): ReactElement {
  const circleId = useWatch({ control, name: 'scopeId' });
  const riders = useController({ control, name: 'riderIds' });
  const candidates = useController({ control, name: 'candidateIds' });
  const people = useCirclePeople(circleId);
  const accountHolders = people.filter((person) => person.hasAccount);
  const listTrackedExcept = (personIds: string[]): typeof people =>
    people.filter((person) => !person.hasAccount && !personIds.includes(person.id));

  const guests = people.filter(
    ({ id, hasAccount }) => !hasAccount && candidates.field.value.includes(id),
  );

  return (
    <>
      <PeopleChips
        label="Who rides"
        addLabel="Add a rider"
        circleId={circleId}
        people={[...listTrackedExcept(candidates.field.value), ...accountHolders]}
        selectedIds={riders.field.value}
        onChange={riders.field.onChange}
        error={riders.fieldState.error?.message}
      />
      <PeopleChips
        label="Who could drive"
        addLabel="Add a guest driver"
        hint="A guest needs no app. They answer through a link that you send them."
        circleId={circleId}
        people={[...accountHolders, ...guests]}
        otherPeople={listTrackedExcept([...riders.field.value, ...candidates.field.value])}
        selectedIds={candidates.field.value}
        onChange={candidates.field.onChange}
        error={candidates.fieldState.error?.message}
      />
    </>
  );
}

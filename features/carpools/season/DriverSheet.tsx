import type { ReactElement } from 'react';

import { Avatar, IconBadge, ListRow, RowGroup, Sheet, type SheetProps } from '@/components/ui';
import { findPeople, getPersonLabel } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';

import { formatLegSummary } from './formatLegSummary';
import type { Ride } from '../rides';
import { listAvailableIds } from '../turns';
import { formatRideDate } from '../wording';

interface DriverSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  ride: Ride;
  driverId: string | null;
  onChange(driverId: string | null): void;
}

/** Chooses who is asked for one leg, among the candidates who have not declined it. */
export function DriverSheet({
  ride,
  driverId,
  onChange,
  ...sheetProps
}: DriverSheetProps): ReactElement {
  const candidates = findPeople(usePeople(), listAvailableIds(ride));

  function selectDriver(personId: string | null): void {
    sheetProps.onClose();
    onChange(personId);
  }

  return (
    <Sheet
      {...sheetProps}
      title={formatRideDate(ride.departTime)}
      subtitle={formatLegSummary(ride, [])}
    >
      <RowGroup>
        {candidates.map((person) => (
          <ListRow
            key={person.id}
            title={getPersonLabel(person)}
            leading={<Avatar name={person.name} color={person.color} />}
            selection={{ role: 'radio', isSelected: person.id === driverId }}
            onPress={() => selectDriver(person.id)}
          />
        ))}
        <ListRow
          title="Leave it open"
          leading={<IconBadge icon="people-outline" />}
          selection={{ role: 'radio', isSelected: driverId === null }}
          onPress={() => selectDriver(null)}
        />
      </RowGroup>
    </Sheet>
  );
}

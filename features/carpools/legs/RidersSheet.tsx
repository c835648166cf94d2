import type { ReactElement } from 'react';

import { Avatar, Button, ListRow, RowGroup, Sheet, Switch, type SheetProps } from '@/components/ui';
import { findPeople, getPersonLabel } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import { buildRiderChange } from './legEdits';
import type { Ride } from '../rides';
import { useCarpoolPermissions } from '../useCarpoolPermissions';
import { formatDeparture } from '../wording';

interface RidersSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  ride: Ride;
}

/** Takes riders off one leg, or puts them back. */
export function RidersSheet({ ride, ...sheetProps }: RidersSheetProps): ReactElement {
  const sync = useSync();
  const now = useNow();
  const { canManagePerson } = useCarpoolPermissions(ride.carpool);
  const riders = findPeople(usePeople(), ride.carpool.riderIds);

  return (
    <Sheet
      {...sheetProps}
      title="Who’s riding?"
      subtitle={`${formatDeparture(ride, now)}. With nobody riding, this ride is cancelled.`}
    >
      <RowGroup>
        {riders.map((rider) => {
          const isRiding = ride.leg.riderIds.includes(rider.id);
          return (
            <ListRow
              key={rider.id}
              title={getPersonLabel(rider)}
              subtitle={isRiding ? 'Riding' : 'Not this time'}
              leading={<Avatar name={rider.name} color={rider.color} />}
              trailingControl={
                canManagePerson(rider.id) && (
                  <Switch
                    label={`${rider.name} is riding`}
                    isOn={isRiding}
                    onChange={(isOn) => sync.enqueue(buildRiderChange(ride, rider.id, isOn))}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
      <Button size="large" label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

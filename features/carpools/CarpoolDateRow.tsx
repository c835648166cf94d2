import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { usePeople } from '@/features/people/usePeople';

import { getCarpoolHref, type Ride } from './rides';
import { describeDrivers, formatRideDate } from './wording';

interface CarpoolDateRowProps {
  dateRides: [Ride, ...Ride[]];
  /** Defaults to the date. */
  title?: string;
}

/** One date of a carpool with its drivers. It opens that date. */
export function CarpoolDateRow({ dateRides, title }: CarpoolDateRowProps): ReactElement {
  const [{ carpool }] = dateRides;
  const driverIds = [...new Set(dateRides.flatMap(({ leg }) => leg.driverId ?? []))];
  return (
    <ListRow
      title={title ?? formatRideDate(carpool.startAt)}
      subtitle={describeDrivers(dateRides, usePeople())}
      trailing={<PersonAvatars personIds={driverIds} />}
      hasChevron={driverIds.length === 0}
      onPress={() => router.push(getCarpoolHref(carpool))}
    />
  );
}

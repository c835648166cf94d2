import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconBadge, ListRow, RowGroup, Section } from '@/components/ui';
import { describeDriver } from '@/features/care/shuttles/describeDriver';
import { getCarpoolHref, isUpcoming } from '@/features/carpools/rides';
import { useRides } from '@/features/carpools/useRides';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { formatDayAndTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

const MAX_RIDE_COUNT = 4;

/** The next shuttles whose patient is `personId`. No calendar holds these appointments. */
export function ShuttlesSection({ personId }: { personId: string }): ReactElement | null {
  const { userId } = useSession();
  const now = useNow();
  const people = usePeople();
  const rides = useRides()
    .filter(({ carpool }) => carpool.kind === 'shuttle' && carpool.riderIds.includes(personId))
    .filter((ride) => isUpcoming(ride, now))
    .slice(0, MAX_RIDE_COUNT);
  if (rides.length === 0) return null;

  return (
    <Section title="Appointments">
      <RowGroup>
        {rides.map((ride) => (
          <ListRow
            key={ride.leg.id}
            title={ride.carpool.title}
            subtitle={joinDetails(
              formatDayAndTime(new Date(ride.carpool.startAt), now),
              describeDriver(ride, people, userId, now),
            )}
            leading={<IconBadge icon="car-outline" tint="blue" />}
            hasChevron
            onPress={() => router.push(getCarpoolHref(ride.carpool))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

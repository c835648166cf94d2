import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InboxCard } from '@/components/InboxCard';
import { Button } from '@/components/ui';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { formatMonthDay } from '@/utils/formatDate';
import { formatCount, joinDetails } from '@/utils/text';

import { claimRides } from '../legs/answerLeg';
import type { Ride } from '../rides';
import { useBusyLookup } from '../useBusyLookup';

/** The legs of one series that the user was asked to drive. A conflict requires a review first. */
export function SeasonRequestCard({ rides }: { rides: [Ride, ...Ride[]] }): ReactElement {
  const session = useSession();
  const now = useNow();
  const listBusyTitles = useBusyLookup();
  const [{ carpool, departTime }] = rides;
  const busyCount = rides.filter((ride) => listBusyTitles(ride).length > 0).length;
  const openRequest = (): void => router.push(`/carpools/${carpool.id}/request`);

  return (
    <InboxCard
      tint="orange"
      icon="calendar-number-outline"
      label="Your turns"
      title={carpool.title}
      detail={joinDetails(
        `Could you drive ${formatCount(rides.length, 'ride')}, from ${formatMonthDay(new Date(departTime), now)}?`,
        busyCount > 0 && `You’re busy for ${busyCount}`,
      )}
      accessory={<PersonAvatars personIds={carpool.riderIds} />}
      onPress={openRequest}
    >
      {busyCount === 0 && (
        <Button
          label="Yes to all"
          accessibilityLabel={`Yes to all: ${carpool.title}`}
          onPress={() => claimRides(session, rides)}
        />
      )}
      <Button
        variant={busyCount === 0 ? 'surface' : 'primary'}
        label="See the dates"
        accessibilityLabel={`See the dates: ${carpool.title}`}
        onPress={openRequest}
      />
    </InboxCard>
  );
}

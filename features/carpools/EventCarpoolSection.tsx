import { parseISO } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionCard, RowGroup, Section, TextButton } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import type { Row } from '@/lib/sync/entities';

import { CarpoolDateRow } from './CarpoolDateRow';
import { groupRides } from './rides';
import { useRides } from './useRides';
import { formatNames } from './wording';

/** The carpools of `event`, or an offer to start one while it has not ended. */
export function EventCarpoolSection({ event }: { event: Row<'event'> }): ReactElement | null {
  const now = useNow();
  const people = usePeople();
  const dates = groupRides(
    useRides().filter(({ carpool }) => carpool.eventId === event.id),
    ({ carpool }) => carpool.id,
  );
  const canStart = parseISO(event.endAt ?? event.endDate ?? '') > now;
  const startCarpool = (): void => router.push(`/carpools/new?eventId=${event.id}`);
  if (dates.length === 0 && !canStart) return null;

  return (
    <Section
      title="Rides"
      accessory={
        dates.length > 0 &&
        canStart && (
          <TextButton label="Add" accessibilityLabel="Add a carpool" onPress={startCarpool} />
        )
      }
    >
      {dates.length === 0 ? (
        <ActionCard
          icon="car-outline"
          tint="orange"
          title="Start a carpool"
          description="Ask who can drive there and home"
          onPress={startCarpool}
        />
      ) : (
        <RowGroup>
          {dates.map((dateRides) => (
            <CarpoolDateRow
              key={dateRides[0].carpool.id}
              dateRides={dateRides}
              title={`Carpool for ${formatNames(people, dateRides[0].carpool.riderIds)}`}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

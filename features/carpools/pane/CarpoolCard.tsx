import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useRow } from '@/lib/sync/hooks';
import { formatTime } from '@/utils/formatDate';
import { formatCount, joinDetails } from '@/utils/text';

import type { CarpoolGroup } from './carpoolGroups';
import { LegStatusBadge } from '../legs/LegStatusBadge';
import { getCarpoolHref, isDriverNeeded, isUpcoming } from '../rides';
import { DIRECTION_LABELS, formatEventStart, formatGroupLabel, getPersonName } from '../wording';

export function CarpoolCard({ group }: { group: CarpoolGroup }): ReactElement {
  const { carpool, rides } = group;
  const now = useNow();
  const people = usePeople();
  const circle = useRow('circle', carpool.scopeId);
  const laterRides = rides.filter(
    (ride) => ride.carpool.id !== carpool.id && isUpcoming(ride, now),
  );
  const laterDateCount = new Set(laterRides.map((ride) => ride.carpool.id)).size;
  const openCount = laterRides.filter((ride) => isDriverNeeded(ride, now)).length;

  return (
    <Card onPress={() => router.push(getCarpoolHref(carpool))}>
      <View>
        <Text variant="label">{formatGroupLabel(circle?.name, rides)}</Text>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 pt-1">
            <Text variant="cardTitle">{carpool.title}</Text>
            <Text variant="secondary">
              {joinDetails(formatEventStart(carpool, now), carpool.location)}
            </Text>
          </View>
          <PersonAvatars personIds={carpool.riderIds} />
        </View>
      </View>
      {!group.isPast && <Divider />}
      {rides
        .filter((ride) => !group.isPast && ride.carpool.id === carpool.id)
        .map((ride) => (
          <View key={ride.leg.id} className="flex-row items-center gap-3">
            <Text variant="rowTitle" className="flex-1">
              {joinDetails(
                `${DIRECTION_LABELS[ride.leg.direction]} ${formatTime(new Date(ride.departTime))}`,
                ride.leg.driverId && getPersonName(people, ride.leg.driverId),
              )}
            </Text>
            <LegStatusBadge ride={ride} />
          </View>
        ))}
      {laterDateCount > 0 && (
        <Text variant="secondary">
          {joinDetails(
            formatCount(laterDateCount, 'more date'),
            openCount > 0 ? `${formatCount(openCount, 'ride')} still open` : 'all covered',
          )}
        </Text>
      )}
    </Card>
  );
}

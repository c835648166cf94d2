import { differenceInCalendarDays } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Card, Divider, Text } from '@/components/ui';
import { LegActions } from '@/features/carpools/legs/LegActions';
import { LegStatusBadge } from '@/features/carpools/legs/LegStatusBadge';
import { getCarpoolHref, isDriverNeeded, type Ride } from '@/features/carpools/rides';
import { getPersonLabel, type People } from '@/features/people/people';
import { useSession } from '@/lib/session/SessionContext';
import { formatDate, formatLongDate, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { describeDriver } from './describeDriver';

interface ShuttleCardProps {
  ride: Ride;
  people: People;
  now: Date;
  showsPerson: boolean;
}

export function ShuttleCard({ ride, people, now, showsPerson }: ShuttleCardProps): ReactElement {
  const { userId } = useSession();
  const { carpool, leg } = ride;
  const driver = people.get(leg.driverId ?? '');
  const patient = people.get(carpool.riderIds[0] ?? '');
  const pickupAt = new Date(ride.departTime);

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(getCarpoolHref(carpool))}
        className="gap-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <DateTile date={pickupAt} now={now} />
          <View className="flex-1">
            <Text variant="strong">{carpool.title}</Text>
            <Text variant="secondary" numberOfLines={2}>
              {joinDetails(
                showsPerson && patient && getPersonLabel(patient),
                `Pick up ${formatTime(pickupAt)}`,
                leg.pickupText,
              )}
            </Text>
          </View>
        </View>
        <Divider />
        <View className="min-h-9 flex-row items-center gap-3">
          {driver && <Avatar name={driver.name} color={driver.color} />}
          <Text variant={driver ? 'rowTitle' : 'secondary'} className="flex-1">
            {describeDriver(ride, people, userId, now)}
          </Text>
          <LegStatusBadge ride={ride} />
        </View>
      </Pressable>
      {isDriverNeeded(ride, now) && <LegActions ride={ride} />}
    </Card>
  );
}

/** Shows the weekday within the coming week, and the month otherwise. */
function DateTile({ date, now }: { date: Date; now: Date }): ReactElement {
  const dayCount = differenceInCalendarDays(date, now);
  const isThisWeek = dayCount >= 0 && dayCount < 7;
  return (
    <View
      role="img"
      aria-label={formatLongDate(date)}
      className="min-w-[52px] items-center rounded-badge bg-tint-blue px-2 py-1.5"
    >
      <Text variant="label" color="tint-blue-foreground">
        {formatDate(date, isThisWeek ? { weekday: 'short' } : { month: 'short' })}
      </Text>
      <Text variant="cardTitle" color="tint-blue-foreground">
        {date.getDate()}
      </Text>
    </View>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Card, Divider, Text } from '@/components/ui';
import { LegActions } from '@/features/carpools/legs/LegActions';
import { LegStatusBadge } from '@/features/carpools/legs/LegStatusBadge';
import { getCarpoolHref, isDriverNeeded, isUpcoming, type Ride } from '@/features/carpools/rides';
import { describeAnswers } from '@/features/carpools/wording';
import type { People } from '@/features/people/people';
import { useSession } from '@/lib/session/SessionContext';
import { formatDate, formatLongDate, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

const WEEK_MS = 7 * 24 * 60 * 60_000;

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
  const pickupAt = new Date(ride.departTime);

  function describeDriver(): string {
    if (leg.status === 'cancelled') return 'No ride needed';
    if (!driver) {
      if (!isUpcoming(ride, now)) return 'No driver';
      return describeAnswers(ride, people, userId) ?? 'No driver yet';
    }
    if (leg.status === 'done') return `${driver.isMe ? 'You' : driver.name} drove`;
    return driver.isMe ? 'You’re driving' : `${driver.name} is driving`;
  }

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
                showsPerson && people.get(carpool.riderIds[0] ?? '')?.name,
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
            {describeDriver()}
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
  const isThisWeek = date > now && date.getTime() - now.getTime() < WEEK_MS;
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

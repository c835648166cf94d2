import { isSameDay } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text, TextButton } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { formatDayAndTime, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { LegActions } from './LegActions';
import { LegAnswers } from './LegAnswers';
import { LegStatusBadge } from './LegStatusBadge';
import { RidersSheet } from './RidersSheet';
import type { Ride } from '../rides';
import { useCarpoolPermissions } from '../useCarpoolPermissions';
import { DIRECTION_LABELS, formatActionName, formatNames, lowercaseRelativeDay } from '../wording';

/** One leg of a carpool or shuttle: its departure, status, answers and the user's actions. */
export function LegCard({ ride }: { ride: Ride }): ReactElement {
  const { carpool, leg, departTime } = ride;
  const now = useNow();
  const people = usePeople();
  const { canManagePerson } = useCarpoolPermissions(carpool);
  const [isEditingRiders, setIsEditingRiders] = useState(false);

  const isShuttle = carpool.kind === 'shuttle';
  const label = isShuttle ? 'Ride' : DIRECTION_LABELS[leg.direction];
  const departAt = new Date(departTime);
  const time = isSameDay(departAt, carpool.startAt)
    ? formatTime(departAt)
    : lowercaseRelativeDay(formatDayAndTime(departAt, now));
  const isCalledOff = carpool.isCancelled || carpool.isEventCancelled;
  const canEditRiders =
    !isShuttle && !isCalledOff && departAt > now && carpool.riderIds.some(canManagePerson);
  const absentIds = carpool.riderIds.filter((id) => !leg.riderIds.includes(id));
  const details = joinDetails(
    leg.pickupText,
    absentIds.length > 0 && `Without ${formatNames(people, absentIds)}`,
  );

  return (
    <View role="group" aria-label={label}>
      <Card>
        <View className="gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <View className="shrink">
              <Text variant="label">{label}</Text>
              <Text variant="cardTitle">{`${isShuttle ? 'Pickup' : 'Leave'} ${time}`}</Text>
            </View>
            <LegStatusBadge ride={ride} />
          </View>
          {(details !== '' || canEditRiders) && (
            <View className="flex-row items-center gap-3">
              <Text variant="secondary" className="flex-1">
                {details || formatNames(people, leg.riderIds)}
              </Text>
              {canEditRiders && (
                <TextButton
                  label="Riders"
                  accessibilityLabel={formatActionName('Riders', ride, now)}
                  onPress={() => setIsEditingRiders(true)}
                />
              )}
            </View>
          )}
        </View>
        {leg.status !== 'cancelled' && <LegAnswers ride={ride} />}
        <LegActions ride={ride} />
      </Card>
      <RidersSheet ride={ride} isOpen={isEditingRiders} onClose={() => setIsEditingRiders(false)} />
    </View>
  );
}

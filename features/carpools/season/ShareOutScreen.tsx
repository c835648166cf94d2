import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  DiscardGuard,
  ListRow,
  ListScreen,
  MissingScreen,
  RowGroupItem,
  ScreenTitle,
  Text,
} from '@/components/ui';
import type { People } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRow } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';
import { formatCount } from '@/utils/text';

import { buildShareOut } from './buildShareOut';
import { DriverSheet } from './DriverSheet';
import { formatLegSummary } from './formatLegSummary';
import { getGroupId, type Carpool, type Ride } from '../rides';
import { isUnassigned, planRotation, type Assignment } from '../turns';
import { useBusyLookup } from '../useBusyLookup';
import { useGroupRides } from '../useRides';
import { formatNames, formatRideDate, getPersonName } from '../wording';
import { NoRidesLeft } from './NoRidesLeft';

export function ShareOutScreen(): ReactElement {
  const carpool = useRow('carpool', useLocalSearchParams<{ id: string }>().id);
  return carpool?.seriesId ? (
    <RotationPreview carpool={carpool} />
  ) : (
    <MissingScreen noun="series" />
  );
}

function describeAssignments(assignments: Assignment[], people: People, userId: string): string {
  const ownCount = assignments.filter(({ driverId }) => driverId === userId).length;
  const otherIds = [...new Set(assignments.map(({ driverId }) => driverId))].filter(
    (id) => id !== userId,
  );
  const guestIds = otherIds.filter((id) => !people.get(id)?.hasAccount);
  return [
    ownCount > 0 && `You take ${formatCount(ownCount, 'ride')}.`,
    otherIds.length > 0 &&
      `We’ll ask ${formatNames(people, otherIds)} once for all their dates. Nobody drives without saying yes.`,
    guestIds.length > 0 && `Remember to send ${formatNames(people, guestIds)} their link.`,
    'Tap a ride to change it.',
  ]
    .filter(Boolean)
    .join(' ');
}

function RotationPreview({ carpool }: { carpool: Carpool }): ReactElement {
  const { sync, userId } = useSession();
  const now = useNow();
  const people = usePeople();
  const seriesRides = useGroupRides(carpool);
  const listBusyTitles = useBusyLookup();
  const [chosenIds, setChosenIds] = useState<Record<string, string | null>>({});
  const [editedRide, setEditedRide] = useState<Ride | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hasSaved, exitForm } = useFormExit();

  const plannedIds = useMemo(() => {
    const isBusy = (personId: string, ride: Ride): boolean =>
      personId === userId && listBusyTitles(ride).length > 0;
    return Object.fromEntries(
      planRotation(seriesRides, now, isBusy).map(({ ride, driverId }) => [ride.leg.id, driverId]),
    );
  }, [seriesRides, now, userId, listBusyTitles]);
  const driverIds = { ...plannedIds, ...chosenIds };
  const openRides = seriesRides.filter((ride) => isUnassigned(ride, now));
  const assignments = openRides.flatMap((ride) => {
    const driverId = driverIds[ride.leg.id];
    return driverId ? { ride, driverId } : [];
  });
  const asksOthers = assignments.some(({ driverId }) => driverId !== userId);

  async function sendAssignments(): Promise<void> {
    await sync.enqueue(...buildShareOut(getGroupId(carpool), assignments, userId));
    const { isOffline } = sync.status.getState();
    showToast({
      message: isOffline ? 'Saved. It goes out once you’re online.' : 'The season is shared out.',
    });
    exitForm();
  }

  function renderRide({ item: ride, index }: { item: Ride; index: number }): ReactElement {
    const driver = people.get(driverIds[ride.leg.id] ?? '');
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === openRides.length - 1}>
        <ListRow
          title={formatRideDate(ride.departTime)}
          subtitle={formatLegSummary(ride, driver?.isMe ? listBusyTitles(ride) : [])}
          trailing={
            <View className="max-w-[45%] flex-row items-center gap-2">
              <Text variant="secondaryStrong" numberOfLines={1} className="shrink">
                {driver ? getPersonName(people, driver.id) : 'Open'}
              </Text>
              {driver && <Avatar name={driver.name} color={driver.color} />}
            </View>
          }
          onPress={() => {
            setEditedRide(ride);
            setIsSheetOpen(true);
          }}
        />
      </RowGroupItem>
    );
  }

  if (openRides.length === 0) {
    return (
      <NoRidesLeft
        title="All shared out"
        message="Every ride has a driver, or someone has been asked."
      />
    );
  }

  return (
    <>
      <ListScreen
        data={openRides}
        extraData={driverIds}
        keyExtractor={(ride) => ride.leg.id}
        renderItem={renderRide}
        ListHeaderComponent={
          <View className="gap-4 pb-2.5">
            <ScreenTitle label={carpool.title} title="Share out the season" />
            <Card tint="green">
              <Text>{describeAssignments(assignments, people, userId)}</Text>
            </Card>
          </View>
        }
        footer={
          <Button
            size="large"
            label={asksOthers ? 'Ask the drivers' : 'Take these rides'}
            isDisabled={assignments.length === 0}
            onPress={sendAssignments}
          />
        }
      />
      {editedRide && (
        <DriverSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          ride={editedRide}
          driverId={driverIds[editedRide.leg.id] ?? null}
          onChange={(driverId) => setChosenIds({ ...chosenIds, [editedRide.leg.id]: driverId })}
        />
      )}
      <DiscardGuard isDirty={Object.keys(chosenIds).length > 0} hasSaved={hasSaved} />
    </>
  );
}

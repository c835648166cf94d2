import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  Checkbox,
  ListRow,
  ListScreen,
  MissingScreen,
  RowGroupItem,
  ScreenTitle,
  Text,
} from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRow } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { formatCount } from '@/utils/text';

import { formatLegSummary } from './formatLegSummary';
import { claimRides } from '../legs/answerLeg';
import { buildBatchAnswer } from '../legs/legEdits';
import { isAwaitingAnswer, type Carpool, type Ride } from '../rides';
import { useBusyLookup } from '../useBusyLookup';
import { useGroupRides } from '../useRides';
import { formatRideDate } from '../wording';
import { NoRidesLeft } from './NoRidesLeft';

/** Answers every leg of a series that the user was asked to drive, in one step. */
export function SeasonRequestScreen(): ReactElement {
  const carpool = useRow('carpool', useLocalSearchParams<{ id: string }>().id);
  return carpool ? <RequestedRides carpool={carpool} /> : <MissingScreen noun="carpool" />;
}

function RequestedRides({ carpool }: { carpool: Carpool }): ReactElement {
  const session = useSession();
  const { sync, userId } = session;
  const now = useNow();
  const seriesRides = useGroupRides(carpool);
  const listBusyTitles = useBusyLookup();
  const [choices, setChoices] = useState<Record<string, boolean>>({});

  const requests = useMemo(
    () =>
      seriesRides
        .filter((ride) => isAwaitingAnswer(ride, userId, now))
        .map((ride) => ({ ride, busyTitles: listBusyTitles(ride) })),
    [seriesRides, userId, now, listBusyTitles],
  );
  const items = requests.map((request) => ({
    ...request,
    isAccepted: choices[request.ride.leg.id] ?? request.busyTitles.length === 0,
  }));
  const acceptedRides = items.filter((item) => item.isAccepted).map(({ ride }) => ride);
  const declinedCount = items.length - acceptedRides.length;

  async function sendAnswers(claimedRides: Ride[]): Promise<void> {
    const declinedRides = items
      .map(({ ride }) => ride)
      .filter((ride) => !claimedRides.includes(ride));
    if (declinedRides.length > 0)
      await sync.enqueue(buildBatchAnswer('decline', declinedRides, userId));
    if (claimedRides.length > 0) await claimRides(session, claimedRides);
    else showToast({ message: 'Got it. They’re open for the others.' });
    goBack();
  }

  if (items.length === 0) {
    return <NoRidesLeft title="All answered" message="None of these rides is waiting on you." />;
  }

  return (
    <ListScreen
      data={items}
      keyExtractor={({ ride }) => ride.leg.id}
      ListHeaderComponent={
        <View className="pb-4">
          <ScreenTitle
            label={carpool.title}
            title="Could you take these?"
            subtitle="Keep the ones that work. The rest go back to the group."
          />
        </View>
      }
      renderItem={({ item: { ride, busyTitles, isAccepted }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <ListRow
            title={formatRideDate(ride.departTime)}
            subtitle={formatLegSummary(ride, busyTitles)}
            leadingControl={
              <Checkbox
                label={`${formatRideDate(ride.departTime)}, ${formatLegSummary(ride, [])}`}
                isChecked={isAccepted}
                onChange={(isChecked) => setChoices({ ...choices, [ride.leg.id]: isChecked })}
              />
            }
          />
        </RowGroupItem>
      )}
      footer={
        <>
          {acceptedRides.length > 0 && declinedCount > 0 && (
            <Text variant="secondary" className="text-center">
              You’re passing on {formatCount(declinedCount, 'ride')}.
            </Text>
          )}
          {acceptedRides.length > 0 && (
            <Button
              size="large"
              label={`Yes to ${formatCount(acceptedRides.length, 'ride')}`}
              onPress={() => sendAnswers(acceptedRides)}
            />
          )}
          <Button variant="ghost" label="Can’t do any of these" onPress={() => sendAnswers([])} />
        </>
      }
    />
  );
}

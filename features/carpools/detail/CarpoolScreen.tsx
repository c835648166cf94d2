import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  ActionCard,
  ListScreen,
  MissingScreen,
  RowGroupItem,
  ScreenTitle,
  Section,
  Text,
} from '@/components/ui';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { useNow } from '@/lib/runtime';
import { useProfile, useRow } from '@/lib/sync/hooks';
import { formatCount, joinDetails } from '@/utils/text';

import { CancellationNotice } from './CancellationNotice';
import { CarpoolMenu } from './CarpoolMenu';
import { CarpoolDateRow } from '../CarpoolDateRow';
import { GuestDriversSection } from '../guests/GuestDriversSection';
import { SeasonRequestCard } from '../inbox/SeasonRequestCard';
import { LegCard } from '../legs/LegCard';
import { groupRides, isAwaitingAnswer, isDriverNeeded, type Carpool } from '../rides';
import { isUnassigned } from '../turns';
import { useCarpoolPermissions } from '../useCarpoolPermissions';
import { useGroupRides } from '../useRides';
import { formatEventStart, formatGroupLabel } from '../wording';
import { MoreDriversSection } from './MoreDriversSection';

export function CarpoolScreen(): ReactElement {
  const carpool = useRow('carpool', useLocalSearchParams<{ id: string }>().id);
  return carpool?.kind === 'carpool' ? (
    <CarpoolDetails carpool={carpool} />
  ) : (
    <MissingScreen noun="carpool" />
  );
}

function CarpoolDetails({ carpool }: { carpool: Carpool }): ReactElement {
  const now = useNow();
  const { id: userId } = useProfile();
  const circle = useRow('circle', carpool.scopeId);
  const { canOrganize } = useCarpoolPermissions(carpool);
  const seriesRides = useGroupRides(carpool);
  const laterDates = useMemo(
    () =>
      groupRides(
        seriesRides.filter(
          (ride) => Date.parse(ride.carpool.startAt) > Date.parse(carpool.startAt),
        ),
        (ride) => ride.carpool.id,
      ),
    [seriesRides, carpool.startAt],
  );
  const [firstRequest, ...otherRequests] = seriesRides.filter((ride) =>
    isAwaitingAnswer(ride, userId, now),
  );
  const unassignedCount = seriesRides.filter((ride) => isUnassigned(ride, now)).length;
  const hasOtherCandidates = carpool.candidateIds.some((id) => id !== userId);
  const canAddDrivers = canOrganize && seriesRides.some((ride) => isDriverNeeded(ride, now));
  const canShareOut =
    canOrganize && hasOtherCandidates && carpool.seriesId !== null && unassignedCount > 1;
  const shareOutCard = canShareOut && (
    <ActionCard
      icon="shuffle-outline"
      tint="green"
      title="Share out the season"
      description={`Fair turns for ${formatCount(unassignedCount, 'open ride')}`}
      onPress={() => router.push(`/carpools/${carpool.id}/share-out`)}
    />
  );
  // A new series has no turns yet, so sharing it out comes before its first date.
  const isNewSeries = seriesRides.every(({ leg }) => !leg.driverId && !leg.requestedDriverId);

  const header = (
    <View className="gap-section pb-2.5">
      <View className="gap-2.5">
        <View className="gap-1 pb-1">
          <ScreenTitle label={formatGroupLabel(circle?.name, seriesRides)} title={carpool.title} />
          <View className="flex-row items-center gap-3">
            <Text color="foreground-muted" className="flex-1">
              {joinDetails(formatEventStart(carpool, now), carpool.location)}
            </Text>
            <PersonAvatars personIds={carpool.riderIds} />
          </View>
        </View>
        <OfflineBanner />
        <CancellationNotice carpool={carpool} />
        {firstRequest && otherRequests.length > 0 && (
          <View>
            <SeasonRequestCard rides={[firstRequest, ...otherRequests]} />
          </View>
        )}
        {isNewSeries && shareOutCard}
        {seriesRides
          .filter((ride) => ride.carpool.id === carpool.id)
          .map((ride) => (
            <LegCard key={ride.leg.id} ride={ride} />
          ))}
        {!isNewSeries && shareOutCard}
      </View>
      {canAddDrivers && <MoreDriversSection carpool={carpool} />}
      <GuestDriversSection carpool={carpool} />
      {laterDates.length > 0 && <Section title="Next weeks" />}
    </View>
  );

  return (
    <ListScreen
      topBar={<CarpoolMenu carpool={carpool} />}
      ListHeaderComponent={header}
      data={laterDates}
      keyExtractor={([ride]) => ride.carpool.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === laterDates.length - 1}>
          <CarpoolDateRow dateRides={item} />
        </RowGroupItem>
      )}
    />
  );
}

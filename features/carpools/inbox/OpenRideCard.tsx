import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InboxCard } from '@/components/InboxCard';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useSyncStatus } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { declineLeg, releaseLeg } from '../legs/answerLeg';
import { ClaimButton } from '../legs/ClaimButton';
import { LegButton } from '../legs/LegButton';
import { describePendingClaim } from '../legs/legWording';
import { getCarpoolHref, isClaimPending, type Ride } from '../rides';
import { useCarpoolPermissions } from '../useCarpoolPermissions';
import { useUnaskedPeople } from '../useUnaskedPeople';
import { describeAnswers, formatDeparture } from '../wording';

export function OpenRideCard({ ride }: { ride: Ride }): ReactElement {
  const { carpool, leg } = ride;
  const session = useSession();
  const now = useNow();
  const people = usePeople();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const isPending = isClaimPending(leg, session.userId);
  const { canOrganize } = useCarpoolPermissions(carpool);
  const unaskedPeople = useUnaskedPeople(carpool);
  const canAskMore = canOrganize && carpool.kind === 'carpool' && unaskedPeople.length > 0;
  const answers =
    describeAnswers(ride, people, session.userId) ?? (canAskMore && 'Open it to ask more drivers');
  const openRide = (): void => router.push(getCarpoolHref(carpool));

  return (
    <InboxCard
      tint="orange"
      icon="car-outline"
      label={isPending ? 'Pending' : 'Driver needed'}
      title={carpool.title}
      detail={joinDetails(
        formatDeparture(ride, now),
        isPending ? describePendingClaim(isOffline) : answers,
      )}
      accessory={<PersonAvatars personIds={leg.riderIds} />}
      onPress={openRide}
    >
      {isPending ? (
        <LegButton
          ride={ride}
          variant="surface"
          label="Take it back"
          onPress={() => releaseLeg(session, leg)}
        />
      ) : (
        <ClaimButton ride={ride} />
      )}
      {leg.responses[session.userId] === 'unanswered' ? (
        <LegButton
          ride={ride}
          variant="surface"
          label="Can’t this time"
          onPress={() => declineLeg(session, leg)}
        />
      ) : (
        <LegButton ride={ride} variant="surface" label="Take a look" onPress={openRide} />
      )}
    </InboxCard>
  );
}

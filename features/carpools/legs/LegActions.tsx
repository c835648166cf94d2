import { useState, type ReactElement } from 'react';

import { ButtonRow, ConfirmSheet } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';

import { declineLeg, releaseLeg } from './answerLeg';
import { ClaimButton } from './ClaimButton';
import { isClaimPending, isUpcoming, type Ride } from '../rides';
import { LegButton } from './LegButton';

/** The user's own answers to a leg. Renders nothing once it has left or someone else drives. */
export function LegActions({ ride }: { ride: Ride }): ReactElement | null {
  const session = useSession();
  const now = useNow();
  const [isConfirmingRelease, setIsConfirmingRelease] = useState(false);
  const { leg } = ride;
  const { userId } = session;
  if (!isUpcoming(ride, now) || (leg.driverId !== null && leg.driverId !== userId)) return null;

  const isPending = isClaimPending(leg, userId);
  const isDriver = leg.driverId === userId;
  return (
    <>
      <ButtonRow>
        {isDriver && (
          <LegButton
            ride={ride}
            variant="secondary"
            label="Release"
            onPress={() => setIsConfirmingRelease(true)}
          />
        )}
        {isPending && (
          <LegButton
            ride={ride}
            variant="secondary"
            label="Take it back"
            onPress={() => releaseLeg(session, leg)}
          />
        )}
        {!isDriver && !isPending && <ClaimButton ride={ride} />}
        {!isDriver && leg.responses[userId] === 'unanswered' && (
          <LegButton
            ride={ride}
            variant="secondary"
            label="Can’t this time"
            onPress={() => declineLeg(session, leg)}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirmingRelease}
        onClose={() => setIsConfirmingRelease(false)}
        title="Release this ride?"
        message="Plans change. The other drivers will hear that it’s open again."
        confirmLabel="Release the ride"
        cancelLabel="Keep driving"
        onConfirm={() => releaseLeg(session, leg)}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { useSession } from '@/lib/session/SessionContext';
import { formatList } from '@/utils/text';

import { claimLeg } from './answerLeg';
import type { Ride } from '../rides';
import { useBusyLookup } from '../useBusyLookup';
import { LegButton } from './LegButton';

/** Claims in one tap, unless the user's own calendar is busy at that time. */
export function ClaimButton({ ride }: { ride: Ride }): ReactElement {
  const session = useSession();
  const listBusyTitles = useBusyLookup();
  const [busyTitles, setBusyTitles] = useState<string[]>([]);
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function claimOrWarn(): Promise<void> | void {
    const titles = listBusyTitles(ride);
    if (titles.length === 0) return claimLeg(session, ride.leg);
    setBusyTitles(titles);
    setIsWarningOpen(true);
  }

  return (
    <>
      <LegButton ride={ride} label="I’ll drive" onPress={claimOrWarn} />
      <ConfirmSheet
        isOpen={isWarningOpen}
        onClose={() => setIsWarningOpen(false)}
        title="You have something then"
        message={`This ride overlaps with ${formatList(busyTitles)}. Only you see this warning.`}
        confirmLabel="Drive anyway"
        isDestructive={false}
        onConfirm={() => claimLeg(session, ride.leg)}
      />
    </>
  );
}

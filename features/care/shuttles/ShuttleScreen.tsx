import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  MissingScreen,
  Screen,
  ScreenTitle,
} from '@/components/ui';
import { GuestDriversSection } from '@/features/carpools/guests/GuestDriversSection';
import { LegCard } from '@/features/carpools/legs/LegCard';
import type { Ride } from '@/features/carpools/rides';
import { useCarpoolRides } from '@/features/carpools/useRides';
import { usePeople } from '@/features/people/usePeople';
import { useIsEntitled } from '@/features/plans/useIsEntitled';
import { goBack } from '@/lib/navigation';
import { useNow } from '@/lib/runtime';
import { useRow, useSync } from '@/lib/sync/hooks';
import { enqueueWithUndo } from '@/lib/toast';
import { formatLongDate, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { ReadOnlyNotice } from '../UpgradePanel';
import { buildShuttleDelete, buildShuttleUpdate, type Shuttle } from './shuttleEdits';

export function ShuttleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const shuttle = useRow('careShuttle', id);
  const [ride] = useCarpoolRides(id);
  if (!shuttle || !ride) return <MissingScreen noun="shuttle" />;
  return <ShuttleDetails shuttle={shuttle} ride={ride} />;
}

function ShuttleDetails({ shuttle, ride }: { shuttle: Shuttle; ride: Ride }): ReactElement {
  const sync = useSync();
  const now = useNow();
  const canEdit = useIsEntitled();
  const patient = usePeople().get(shuttle.patientId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'cancel' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const appointmentAt = new Date(shuttle.appointmentAt);
  const isAhead = ride.departTime > now.getTime();

  function setCancelled(isCancelled: boolean): Promise<void> {
    return sync.enqueue(buildShuttleUpdate(shuttle, { isCancelled }));
  }

  async function deleteShuttle(): Promise<void> {
    await enqueueWithUndo(sync, `${shuttle.title} was deleted.`, buildShuttleDelete(shuttle));
    goBack();
  }

  const topBar = (
    <>
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => router.push(`/shuttles/${shuttle.id}/edit`)}
      />
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpenSheet('actions')} />
    </>
  );

  return (
    <Screen topBar={canEdit && topBar}>
      <ScreenTitle
        label={patient ? `Shuttle for ${patient.isMe ? 'you' : patient.name}` : 'Shuttle'}
        title={shuttle.title}
        subtitle={joinDetails(formatLongDate(appointmentAt), formatTime(appointmentAt))}
      />
      {!canEdit && <ReadOnlyNotice message="You can answer this ride. Changing it needs a plan." />}
      <LegCard ride={ride} />
      <GuestDriversSection carpool={ride.carpool} />

      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={shuttle.title}
        actions={[
          isAhead &&
            !shuttle.isCancelled && {
              icon: 'close-circle-outline',
              label: 'Cancel the ride',
              onPress: () => setOpenSheet('cancel'),
            },
          isAhead &&
            shuttle.isCancelled && {
              icon: 'arrow-undo-outline',
              label: 'Bring it back',
              onPress: () => setCancelled(false),
            },
          { icon: 'trash-outline', label: 'Delete', isDestructive: true, onPress: deleteShuttle },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
        title="Cancel this ride?"
        message="Everyone involved is told. You can bring it back later."
        confirmLabel="Cancel the ride"
        cancelLabel="Keep it"
        onConfirm={() => setCancelled(true)}
      />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  ActionSheet,
  Button,
  ConfirmSheet,
  MissingScreen,
  Notice,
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

import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { RecordToolbar } from '../RecordToolbar';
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
  const isUpcoming = ride.departTime > now.getTime();

  function setCancelled(isCancelled: boolean): Promise<void> {
    return sync.enqueue(buildShuttleUpdate(shuttle, { isCancelled }));
  }

  async function deleteShuttle(): Promise<void> {
    await enqueueWithUndo(sync, `${shuttle.title} was deleted.`, buildShuttleDelete(shuttle));
    goBack();
  }

  const toolbar = (
    <RecordToolbar
      editHref={`/shuttles/${shuttle.id}/edit`}
      onOpenMenu={() => setOpenSheet('actions')}
    />
  );
  const restoreButton = canEdit && isUpcoming && shuttle.isCancelled && (
    <Button size="large" label="Bring it back" onPress={() => setCancelled(false)} />
  );

  return (
    <Screen topBar={canEdit && toolbar} footer={restoreButton}>
      <ScreenTitle
        label={patient ? `Shuttle for ${patient.isMe ? 'you' : patient.name}` : 'Shuttle'}
        title={shuttle.title}
        subtitle={joinDetails(formatLongDate(appointmentAt), formatTime(appointmentAt))}
      />
      <OfflineBanner />
      {!canEdit && <ReadOnlyNotice message="You can answer this ride. Changing it needs a plan." />}
      <LegCard ride={ride} />
      {shuttle.isCancelled && (
        <Notice
          tint="yellow"
          icon="close-circle-outline"
          message="This ride is called off, so nobody is asked or reminded."
        />
      )}
      <GuestDriversSection carpool={ride.carpool} />

      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={shuttle.title}
        actions={[
          isUpcoming &&
            !shuttle.isCancelled && {
              icon: 'close-circle-outline',
              label: 'Cancel the ride',
              onPress: () => setOpenSheet('cancel'),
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

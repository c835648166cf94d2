import { max } from 'date-fns';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useNow } from '@/lib/runtime';
import { buildUpdate } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';
import { enqueueWithUndo } from '@/lib/toast';

import { EndSeriesSheet } from './EndSeriesSheet';
import { buildCancellation, buildGroupDeletion } from '../carpoolEdits';
import { isUpcoming, type Carpool } from '../rides';
import { WeekSheet } from '../sharing/WeekSheet';
import { useCarpoolPermissions } from '../useCarpoolPermissions';
import { useCarpoolRides, useGroupRides } from '../useRides';
import { formatRideDate } from '../wording';

type SheetName = 'actions' | 'week' | 'cancel' | 'end' | 'delete';

export function CarpoolMenu({ carpool }: { carpool: Carpool }): ReactElement {
  const sync = useSync();
  const now = useNow();
  const { canOrganize } = useCarpoolPermissions(carpool);
  const series = useRow('carpoolSeries', carpool.seriesId);
  const event = useRow('event', carpool.eventId);
  const dateRides = useCarpoolRides(carpool.id);
  const groupedRides = useGroupRides(carpool);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const getSheetProps = (name: SheetName): { isOpen: boolean; onClose(): void } => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  const isDateActive = dateRides.some((ride) => isUpcoming(ride, now));
  const cancelLabel = series ? 'Skip this date' : 'Cancel this carpool';

  async function deleteGroup(): Promise<void> {
    const message = series ? 'Series deleted.' : 'Carpool deleted.';
    await enqueueWithUndo(sync, message, buildGroupDeletion(carpool, groupedRides));
    // Other dates of the series can be on the stack, and they are gone too.
    if (series) router.dismissTo('/organize?pane=carpools');
    else goBack();
  }

  const organizerActions: (SheetAction | false)[] = [
    isDateActive && {
      icon: 'create-outline',
      label: series ? 'Change this date' : 'Edit',
      onPress: () => router.push(`/carpools/${carpool.id}/edit`),
    },
    series !== undefined && {
      icon: 'repeat-outline',
      label: 'Edit every date',
      onPress: () => router.push(`/carpools/${carpool.id}/edit?target=series`),
    },
    isDateActive && {
      icon: 'remove-circle-outline',
      label: cancelLabel,
      onPress: () => setOpenSheet('cancel'),
    },
    series?.endsAt === null && {
      icon: 'flag-outline',
      label: 'End the series',
      onPress: () => setOpenSheet('end'),
    },
    Boolean(series?.endsAt) && {
      icon: 'play-outline',
      label: 'Continue the series',
      description: 'Brings back the later dates',
      onPress: () =>
        series && sync.enqueue(buildUpdate('carpoolSeries', series.id, { endsAt: null })),
    },
    {
      icon: 'trash-outline',
      label: series ? 'Delete the series' : 'Delete',
      isDestructive: true,
      onPress: series ? () => setOpenSheet('delete') : deleteGroup,
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpenSheet('actions')} />
      <ActionSheet
        {...getSheetProps('actions')}
        title={carpool.title}
        subtitle={formatRideDate(carpool.startAt)}
        actions={[
          {
            icon: 'chatbubbles-outline',
            label: 'Share the week',
            onPress: () => setOpenSheet('week'),
          },
          event !== undefined && {
            icon: 'calendar-outline',
            label: 'Open the event',
            onPress: () => router.push(`/events/${event.id}`),
          },
          ...(canOrganize ? organizerActions : []),
        ]}
      />
      <WeekSheet
        {...getSheetProps('week')}
        circleIds={[carpool.scopeId]}
        firstDay={max([now, dateRides[0]?.departTime ?? now])}
      />
      <ConfirmSheet
        {...getSheetProps('cancel')}
        title={`${cancelLabel}?`}
        message={`Drivers and families are told that there are no rides on ${formatRideDate(carpool.startAt)}. You can bring them back later.`}
        confirmLabel={series ? 'Skip it' : 'Cancel the rides'}
        onConfirm={() => sync.enqueue(buildCancellation(carpool, dateRides, true, now))}
      />
      <EndSeriesSheet {...getSheetProps('end')} carpool={carpool} />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title="Delete the series?"
        message="Every date goes for everyone, along with its guest links. The calendar stays as it is."
        confirmLabel="Delete every date"
        onConfirm={deleteGroup}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { Notice, TextButton } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import { buildCancellation } from '../carpoolEdits';
import type { Carpool } from '../rides';
import { useCarpoolPermissions } from '../useCarpoolPermissions';
import { useCarpoolRides } from '../useRides';

export function CancellationNotice({ carpool }: { carpool: Carpool }): ReactElement | null {
  const sync = useSync();
  const now = useNow();
  const dateRides = useCarpoolRides(carpool.id);
  const { canOrganize } = useCarpoolPermissions(carpool);

  if (carpool.isEventCancelled) {
    return (
      <Notice
        tint="yellow"
        icon="calendar-clear-outline"
        lead="Off the calendar."
        message="If the event comes back, so do its rides."
      />
    );
  }
  if (!carpool.isCancelled) return null;
  const canRestore = canOrganize && dateRides.some(({ departTime }) => departTime > now.getTime());
  return (
    <Notice
      tint="yellow"
      icon="remove-circle-outline"
      message={carpool.seriesId ? 'This date is skipped.' : 'This carpool is cancelled.'}
      action={
        canRestore && (
          <TextButton
            label="Bring it back"
            onPress={() => sync.enqueue(buildCancellation(carpool, dateRides, false, now))}
          />
        )
      }
    />
  );
}

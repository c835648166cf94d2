import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, OptionCard, type SheetProps } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { formatCount } from '@/utils/text';

import { buildSeriesEnd, listEndedDates } from '../carpoolEdits';
import { getGroupId, type Carpool } from '../rides';
import { useGroupRides } from '../useRides';
import { formatRideDate } from '../wording';

export function EndSeriesSheet({
  carpool,
  ...sheetProps
}: { carpool: Carpool } & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const sync = useSync();
  const now = useNow();
  const seriesRides = useGroupRides(carpool);
  const [endsNow, setEndsNow] = useState(false);
  const startAt = new Date(carpool.startAt);

  function describeEnd(endsAt: Date): string {
    const dateCount = listEndedDates(seriesRides, endsAt, now).length;
    return dateCount > 0 ? `Removes ${formatCount(dateCount, 'date')}` : 'No more dates are added';
  }

  async function endSeries(): Promise<void> {
    await sync.enqueue(
      buildSeriesEnd(getGroupId(carpool), seriesRides, endsNow ? now : startAt, now),
    );
    showToast({ message: endsNow ? 'The series has ended.' : 'This is now the last date.' });
    if (!sync.getTable('carpool').has(carpool.id)) router.dismissTo('/organize?pane=carpools');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="End the series?"
      message="Later rides are cancelled, and their drivers and families are told."
      confirmLabel="End the series"
      onConfirm={endSeries}
    >
      <View role="radiogroup" aria-label="When it ends" className="gap-2.5">
        <OptionCard
          title={`After ${formatRideDate(startAt)}`}
          description={describeEnd(startAt)}
          isSelected={!endsNow}
          onPress={() => setEndsNow(false)}
        />
        <OptionCard
          title="Right now"
          description={describeEnd(now)}
          isSelected={endsNow}
          onPress={() => setEndsNow(true)}
        />
      </View>
    </ConfirmSheet>
  );
}

import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui';
import type { Row } from '@/lib/sync/entities';
import { useSync } from '@/lib/sync/hooks';
import { formatCount } from '@/utils/text';

import { listRemainingSeries } from './eventEdits';

interface SeriesAction {
  title: string;
  isDestructive?: boolean;
  apply(events: Row<'event'>[]): Promise<void>;
}

/** Applies an action to `event`, first asking about later dates if its series has any. */
export function useSeriesChoice(event: Row<'event'>): {
  applyToSeries(action: SeriesAction): Promise<void>;
  seriesSheet: ReactElement | null;
} {
  const sync = useSync();
  const [isOpen, setIsOpen] = useState(false);
  const [choice, setChoice] = useState<(SeriesAction & { events: Row<'event'>[] }) | null>(null);

  async function applyToSeries(action: SeriesAction): Promise<void> {
    const events = listRemainingSeries(event, sync.getRows('event'));
    if (events.length === 1) return action.apply(events);
    setChoice({ ...action, events });
    setIsOpen(true);
  }

  const seriesSheet = choice && (
    <ActionSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={choice.title}
      subtitle={`${event.title} repeats.`}
      actions={[
        {
          icon: 'today-outline',
          label: 'Only this date',
          isDestructive: choice.isDestructive,
          onPress: () => choice.apply([event]),
        },
        {
          icon: 'repeat-outline',
          label: 'This and later dates',
          description: formatCount(choice.events.length, 'date'),
          isDestructive: choice.isDestructive,
          onPress: () => choice.apply(choice.events),
        },
      ]}
    />
  );
  return { applyToSeries, seriesSheet };
}

import { useState, type ReactElement } from 'react';

import { Button, DateTimeField, IconBadge, ListRow, Sheet } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import type { Row } from '@/lib/sync/entities';
import { useRows, useSync } from '@/lib/sync/hooks';
import { enqueueWithUndo } from '@/lib/toast';
import { formatMonthDay } from '@/utils/formatDate';
import { formatCount } from '@/utils/text';

import { buildRepeatEndEdits, listRemainingSeries } from './eventEdits';
import { describeInvalidRepeatEnd, parseEventTimes } from './timeDraft';

/** Shows the last date of a weekly event made in the app, and moves it either way. */
export function RepeatEndRow({ event }: { event: Row<'event'> }): ReactElement {
  const sync = useSync();
  const now = useNow();
  const events = listRemainingSeries(event, useRows('event'));
  const lastStart = parseEventTimes(events.at(-1) ?? event).start;
  const [isOpen, setIsOpen] = useState(false);
  const [lastDay, setLastDay] = useState(lastStart);

  const error = describeInvalidRepeatEnd(parseEventTimes(event).start, lastDay, now);
  const edits = error ? [] : buildRepeatEndEdits(events, lastDay);
  const dateCount = formatCount(edits.length, 'date');
  const isExtended = lastDay > lastStart;

  function openSheet(): void {
    setLastDay(lastStart);
    setIsOpen(true);
  }

  async function saveLastDay(): Promise<void> {
    if (error) return;
    setIsOpen(false);
    if (edits.length === 0) return;
    await enqueueWithUndo(sync, `${dateCount} ${isExtended ? 'added' : 'removed'}.`, ...edits);
  }

  return (
    <>
      <ListRow
        title="Every week"
        subtitle={`Until ${formatMonthDay(lastStart, now)}`}
        leading={<IconBadge icon="repeat-outline" tint="yellow" />}
        hasChevron
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Repeat until when?"
        subtitle={event.title}
      >
        <DateTimeField
          label="Until"
          mode="date"
          value={lastDay}
          hint={edits.length > 0 ? `${isExtended ? 'Adds' : 'Removes'} ${dateCount}.` : undefined}
          error={error}
          onChange={setLastDay}
        />
        <Button size="large" label="Save" onPress={saveLastDay} />
      </Sheet>
    </>
  );
}

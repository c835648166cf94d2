import { addDays, differenceInCalendarDays } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { Button, DateTimeField, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useNow, useServices } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';
import { formatDayAndTime, formatTime } from '@/utils/formatDate';

import { postponeInstant, setClockTime } from './quietHours';
import { listSnoozeChoices } from './snoozeChoices';

interface SnoozeSheetProps {
  isOpen: boolean;
  /** The name of what is snoozed. */
  title: string;
  /** A snooze cannot end before this. */
  dueAt?: string | null;
  /** Called after `onClose`. */
  onSnooze(until: Date): unknown;
  onClose(): void;
}

export function SnoozeSheet({
  isOpen,
  title,
  dueAt,
  onSnooze,
  onClose,
}: SnoozeSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="When’s better?" subtitle={title}>
      <SnoozeChoices
        dueAt={dueAt ? new Date(dueAt) : null}
        onChoose={(until) => {
          onClose();
          return onSnooze(until);
        }}
      />
    </Sheet>
  );
}

/** The label of a choice already names today or tomorrow. */
function formatChoiceTime(until: Date, now: Date): string {
  return differenceInCalendarDays(until, now) <= 1
    ? formatTime(until)
    : formatDayAndTime(until, now);
}

interface SnoozeChoicesProps {
  dueAt: Date | null;
  onChoose(until: Date): unknown;
}

function SnoozeChoices({ dueAt, onChoose }: SnoozeChoicesProps): ReactElement {
  const { clock } = useServices();
  const now = useNow();
  const profile = useProfile();
  const [customTime, setCustomTime] = useState<Date | null>(null);
  const [error, setError] = useState<string | null>(null);
  const futureDueAt = dueAt && dueAt > now ? dueAt : null;

  function chooseCustomTime(until: Date): unknown {
    if (until <= clock.getNow()) return setError('Choose a time that’s still ahead.');
    if (futureDueAt && until <= futureDueAt) return setError('Choose a time after it’s due.');
    return onChoose(until);
  }

  if (customTime) {
    const fireAt = postponeInstant(customTime, profile);
    return (
      <>
        <DateTimeField
          mode="datetime"
          label="Snooze until"
          value={customTime}
          error={error}
          hint={
            fireAt > customTime
              ? `That’s in quiet hours, so the nudge comes ${formatDayAndTime(fireAt, now)}.`
              : undefined
          }
          onChange={(time) => {
            setCustomTime(time);
            setError(null);
          }}
        />
        <Button size="large" label="Snooze" onPress={() => chooseCustomTime(customTime)} />
      </>
    );
  }
  return (
    <RowGroup>
      {listSnoozeChoices(now, profile, dueAt).map(({ label, until }) => (
        <ListRow
          key={label}
          title={label}
          trailing={<Text variant="secondary">{formatChoiceTime(until, now)}</Text>}
          onPress={() => onChoose(until)}
        />
      ))}
      <ListRow
        title="Pick a time"
        hasChevron
        onPress={() => setCustomTime(setClockTime(addDays(futureDueAt ?? now, 1), '09:00'))}
      />
    </RowGroup>
  );
}

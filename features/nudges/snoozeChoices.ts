import {
  addDays,
  addHours,
  isWeekend,
  max,
  nextMonday,
  nextSaturday,
  startOfMinute,
} from 'date-fns';

import { isInQuietHours, postponeInstant, setClockTime, type QuietHours } from './quietHours';

interface SnoozeChoice {
  label: string;
  until: Date;
}

const MORNING_CLOCK_TIME = '09:00';
const EVENING_CLOCK_TIME = '18:00';

/** The snooze of a notification's button: one hour, or to the end of quiet hours. */
export function getDefaultSnoozeTime(now: Date, quietHours: QuietHours): Date {
  return postponeInstant(startOfMinute(addHours(now, 1)), quietHours);
}

/** Returns distinct times outside quiet hours that are after `dueAt`, soonest first. */
export function listSnoozeChoices(
  now: Date,
  quietHours: QuietHours,
  dueAt: Date | null = null,
): SnoozeChoice[] {
  const getMorning = (day: Date) =>
    postponeInstant(setClockTime(day, MORNING_CLOCK_TIME), quietHours);
  const choices: SnoozeChoice[] = [
    { label: 'In an hour', until: startOfMinute(addHours(now, 1)) },
    { label: 'This evening', until: setClockTime(now, EVENING_CLOCK_TIME) },
    { label: 'Tomorrow', until: getMorning(addDays(now, 1)) },
    ...(isWeekend(now) ? [] : [{ label: 'This weekend', until: getMorning(nextSaturday(now)) }]),
    { label: 'Next week', until: getMorning(nextMonday(now)) },
  ];

  let lowerBound = max([now, dueAt ?? now]);
  return choices.filter(({ until }) => {
    if (until <= lowerBound || isInQuietHours(until, quietHours)) return false;
    lowerBound = until;
    return true;
  });
}

import { addDays, addMinutes } from 'date-fns';

/** The wall-clock interval [quietStart, quietEnd) as HH:mm. Equal bounds mean no quiet hours. */
export interface QuietHours {
  quietStart: string;
  quietEnd: string;
}

export const DEFAULT_QUIET_HOURS: QuietHours = { quietStart: '21:00', quietEnd: '07:00' };

export function hasQuietHours({ quietStart, quietEnd }: QuietHours): boolean {
  return quietStart !== quietEnd;
}

/** Returns the local time of `date` as HH:mm. */
export function getClockTime(date: Date): string {
  const padPart = (part: number) => String(part).padStart(2, '0');
  return `${padPart(date.getHours())}:${padPart(date.getMinutes())}`;
}

/** Returns the local day of `date` at the HH:mm `clockTime`. */
export function setClockTime(date: Date, clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hours, minutes);
}

export function isInQuietHours(instant: Date, { quietStart, quietEnd }: QuietHours): boolean {
  const clockTime = getClockTime(instant);
  return quietStart <= quietEnd
    ? quietStart <= clockTime && clockTime < quietEnd
    : clockTime >= quietStart || clockTime < quietEnd;
}

function findNextEnd(instant: Date, quietEnd: string): Date {
  const endDay = getClockTime(instant) < quietEnd ? instant : addDays(instant, 1);
  const end = setClockTime(endDay, quietEnd);
  if (end > instant) return end;
  // The clocks went back and `quietEnd` occurs twice. `Date` resolves to the first occurrence.
  return addMinutes(end, instant.getTimezoneOffset() - end.getTimezoneOffset());
}

/** Returns `instant`, or the end of the quiet hours that it falls in, in the phone's zone. */
export function postponeInstant(instant: Date, quietHours: QuietHours): Date {
  let postponed = instant;
  while (isInQuietHours(postponed, quietHours)) {
    postponed = findNextEnd(postponed, quietHours.quietEnd);
  }
  return postponed;
}

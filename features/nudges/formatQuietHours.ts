import { formatTime } from '@/utils/formatDate';

import { hasQuietHours, setClockTime, type QuietHours } from './quietHours';

/** No zone changes its clocks on this day, so every HH:mm exists on it. */
const REFERENCE_DAY = new Date(2001, 0, 15);

export function parseClockTime(clockTime: string): Date {
  return setClockTime(REFERENCE_DAY, clockTime);
}

/** `9 PM`, `7:30 AM` or `21:00` */
export function formatClockTime(clockTime: string): string {
  return formatTime(parseClockTime(clockTime)).replace(':00 ', ' ');
}

/** `9 PM – 7 AM`, or `off` */
export function formatQuietHours(quietHours: QuietHours): string {
  if (!hasQuietHours(quietHours)) return 'off';
  return `${formatClockTime(quietHours.quietStart)} – ${formatClockTime(quietHours.quietEnd)}`;
}

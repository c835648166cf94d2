import type { People } from '@/features/people/people';
import { formatMonthDay, formatTime } from '@/utils/formatDate';
import { formatCount, formatList } from '@/utils/text';

import type { RideValues } from './rideValues';
import { describeRepeat } from '../describeRepeat';
import { listLegDirections } from '../rides';
import { formatNames, formatRideDate } from '../wording';

/** `Every Wednesday through May 26`, `On 12 dates through May 26` or `On Wed, March 10` */
export function describeDates(startTimes: readonly number[], now: Date): string {
  const lastDate = new Date(startTimes.at(-1) ?? now);
  if (startTimes.length <= 1) return `On ${formatRideDate(lastDate)}`;
  const repeat = describeRepeat(startTimes)?.replace('every', 'Every');
  return `${repeat ?? `On ${startTimes.length} dates`} through ${formatMonthDay(lastDate, now)}`;
}

/** The sentences that preview a new carpool. */
export function describeSchedule(
  values: RideValues,
  startTimes: readonly number[],
  people: People,
  now: Date,
): string {
  const directions = listLegDirections(values.direction);
  const suffix = values.riderIds.length === 1 ? 's' : '';
  const legs = directions.map(
    (direction) =>
      `${direction === 'to' ? `leave${suffix}` : `head${suffix} home`} at ${formatTime(values[direction].departAt)}`,
  );
  const askedIds = values.candidateIds.filter(
    (id) => people.get(id)?.hasAccount && !people.get(id)?.isMe,
  );
  const guestIds = values.candidateIds.filter((id) => !people.get(id)?.hasAccount);
  return [
    `${describeDates(startTimes, now)}, ${formatNames(people, values.riderIds)} ${formatList(legs)}.`,
    startTimes.length > 1 &&
      `That’s ${formatCount(startTimes.length * directions.length, 'ride')}.`,
    askedIds.length > 0 && `We’ll ask ${formatNames(people, askedIds)}.`,
    guestIds.length > 0 && `Next, you can send ${formatNames(people, guestIds)} a link.`,
  ]
    .filter(Boolean)
    .join(' ');
}

import { differenceInCalendarDays } from 'date-fns';

import { formatDate } from '@/utils/formatDate';
import { formatList } from '@/utils/text';

const MIN_REGULAR_SHARE = 0.75;

/**
 * `every Monday and Wednesday`, or null unless `startTimes` (ascending, in milliseconds) are mostly
 * weekly. A few skipped or moved dates do not change the result.
 */
export function describeRepeat(startTimes: readonly number[]): string | null {
  const dates = startTimes.map((time) => new Date(time));
  const [firstDate] = dates;
  if (!firstDate) return null;
  const weekCount = (differenceInCalendarDays(dates.at(-1) ?? firstDate, firstDate) + 1) / 7;
  const regularGroups = [1, 2, 3, 4, 5, 6, 0]
    .map((weekday) => dates.filter((date) => date.getDay() === weekday))
    .filter((group) => group.length > 1 && group.length >= weekCount * MIN_REGULAR_SHARE);
  if (regularGroups.flat().length < dates.length * MIN_REGULAR_SHARE) return null;

  const weekdayDates = regularGroups.flatMap((group) => group[0] ?? []);
  const weekdayKey = weekdayDates.map((date) => date.getDay()).join('');
  if (weekdayKey === '1234560') return 'every day';
  if (weekdayKey === '12345') return 'every weekday';
  return `every ${formatList(weekdayDates.map((date) => formatDate(date, { weekday: 'long' })))}`;
}

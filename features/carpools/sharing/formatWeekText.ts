import { addDays, startOfDay } from 'date-fns';

import type { People } from '@/features/people/people';
import { formatMonthDay, formatTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { groupRides, type Ride } from '../rides';
import { DIRECTION_LABELS, formatNames, formatRideDate } from '../wording';

/** A circle's carpool legs that have not left, in the seven days from `firstDay`. No shuttles. */
export function listWeekRides(
  rides: readonly Ride[],
  circleId: string,
  firstDay: Date,
  now: Date,
): Ride[] {
  const start = startOfDay(firstDay);
  const startTime = Math.max(start.getTime(), now.getTime());
  const endTime = addDays(start, 7).getTime();
  return rides.filter(
    ({ carpool, departTime }) =>
      carpool.kind === 'carpool' &&
      carpool.scopeId === circleId &&
      departTime >= startTime &&
      departTime < endTime,
  );
}

function formatLegLine({ leg, departTime }: Ride, people: People): string {
  const lead = `${DIRECTION_LABELS[leg.direction]} ${formatTime(new Date(departTime))}`;
  if (leg.status === 'cancelled') return `${lead}: cancelled`;
  const riders = formatNames(people, leg.riderIds);
  const driver = leg.driverId
    ? `${formatNames(people, [leg.driverId])} drives`
    : 'driver needed for';
  return `${lead}: ${driver} ${riders}${leg.pickupText ? ` (${leg.pickupText})` : ''}`;
}

/** Plain text for a group chat. It uses names and dates, never "you" or "tomorrow". */
export function formatWeekText(weekRides: readonly Ride[], firstDay: Date, people: People): string {
  const formatDay = (dayCount: number): string =>
    formatMonthDay(addDays(firstDay, dayCount), firstDay);
  const paragraphs = groupRides(
    weekRides,
    ({ carpool, departTime }) => `${carpool.id}/${new Date(departTime).getDate()}`,
  ).map((dayRides) =>
    [
      joinDetails(formatRideDate(dayRides[0].departTime), dayRides[0].carpool.title),
      ...dayRides.map((ride) => formatLegLine(ride, people)),
    ].join('\n'),
  );
  return [`Rides, ${formatDay(0)} – ${formatDay(6)}`, ...paragraphs].join('\n\n');
}

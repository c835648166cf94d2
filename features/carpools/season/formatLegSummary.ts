import { formatTime } from '@/utils/formatDate';
import { formatList, joinDetails } from '@/utils/text';

import type { Ride } from '../rides';
import { DIRECTION_LABELS } from '../wording';

/** `There 4:10 PM · you have Dentist` */
export function formatLegSummary({ leg, departTime }: Ride, busyTitles: readonly string[]): string {
  return joinDetails(
    `${DIRECTION_LABELS[leg.direction]} ${formatTime(new Date(departTime))}`,
    busyTitles.length > 0 && `you have ${formatList(busyTitles)}`,
  );
}

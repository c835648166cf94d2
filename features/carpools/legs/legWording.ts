import { formatDay, formatTime } from '@/utils/formatDate';

import type { Ride } from '../rides';
import { lowercaseRelativeDay } from '../wording';

const CONFIRMATION_LEAD_TIME_MS = 24 * 60 * 60_000;

export function describePendingClaim(isOffline: boolean): string {
  return isOffline ? 'Your yes goes out once you’re online' : 'Sending your yes';
}

export function describeConfirmation({ leg, departTime }: Ride, now: Date): string | null {
  if (departTime <= now.getTime()) return null;
  if (leg.status === 'confirmed') return 'All set, nothing more to do';
  const confirmAt = new Date(departTime - CONFIRMATION_LEAD_TIME_MS);
  const day = lowercaseRelativeDay(formatDay(confirmAt, now));
  return `Confirms by itself ${day} at ${formatTime(confirmAt)}`;
}

/** `busyTitles` is null when the user has no calendar to check. */
export function describeOwnAvailability(isSuggested: boolean, busyTitles: string[] | null): string {
  const lead = isSuggested ? 'Your turn' : 'Up to you';
  if (busyTitles === null) return lead;
  return `${lead} · ${busyTitles[0] ? `you have ${busyTitles[0]}` : 'calendar is free'}`;
}

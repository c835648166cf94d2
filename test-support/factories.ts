import type { Row } from '@/lib/sync/entities';

export const USER_ID = 'd0000000-0000-4000-8000-000000000000';

/** Tuesday, March 9, at 09:41 in New York, the zone that Jest runs in. */
export const NOW = new Date('2027-03-09T09:41:00-05:00');

export function buildProfile(overrides: Partial<Row<'user'>> = {}): Row<'user'> {
  return {
    id: USER_ID,
    scopeId: USER_ID,
    email: 'dana@example.com',
    displayName: 'Dana',
    timeZone: 'America/New_York',
    locale: 'en-US',
    uses24HourClock: false,
    isOnboarded: true,
    tone: 'gentle',
    quietStart: '21:00',
    quietEnd: '07:00',
    rideEmailsEnabled: true,
    plan: 'solo',
    planRenewsAt: null,
    entitledUntil: null,
    seatCircleId: null,
    aiAssistsUsed: 0,
    aiPeriodStart: null,
    ...overrides,
  };
}

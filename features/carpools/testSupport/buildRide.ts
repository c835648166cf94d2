import { addHours } from 'date-fns';

import type { People } from '@/features/people/people';
import { buildPerson } from '@/features/people/testSupport/factories';
import { NOW } from '@/test-support/factories';

import { buildOpenLeg } from '../legs/buildOpenLeg';
import type { Carpool, Leg, Ride } from '../rides';

export const PEOPLE: People = new Map(
  [
    buildPerson({ id: 'dana', name: 'Dana Reyes', isMe: true }),
    buildPerson({ id: 'sam', name: 'Sam' }),
    buildPerson({ id: 'priya', name: 'Priya' }),
    buildPerson({ id: 'maya', name: 'Maya', hasAccount: false }),
    buildPerson({ id: 'rosa', name: 'Rosa', hasAccount: false }),
  ].map((person) => [person.id, person]),
);

/** An open leg there that departs `hourCount` hours after `NOW`, an hour before its event. */
export function buildRide(
  hourCount: number,
  legOverrides: Partial<Leg> = {},
  carpoolOverrides: Partial<Carpool> = {},
): Ride {
  const departAt = addHours(NOW, hourCount);
  const carpool: Carpool = {
    id: `carpool-${hourCount}`,
    scopeId: 'circle',
    kind: 'carpool',
    organizerId: 'dana',
    seriesId: 'series',
    eventId: null,
    title: 'Soccer',
    startAt: addHours(departAt, 1).toISOString(),
    endAt: addHours(departAt, 2).toISOString(),
    allDay: false,
    location: null,
    timeZone: 'America/New_York',
    direction: 'both',
    riderIds: ['maya'],
    candidateIds: ['dana', 'sam', 'priya'],
    isCancelled: false,
    isEventCancelled: false,
    ...carpoolOverrides,
  };
  const leg = buildOpenLeg(carpool, {
    id: `leg-${hourCount}`,
    direction: 'to',
    departAt: departAt.toISOString(),
    pickupText: '',
  });
  return {
    carpool,
    leg: { ...leg, ...legOverrides, responses: { ...leg.responses, ...legOverrides.responses } },
    departTime: departAt.getTime(),
  };
}

export function buildClaimedFields(driverId: string): Partial<Leg> {
  return { driverId, status: 'claimed', responses: { [driverId]: 'accepted' } };
}

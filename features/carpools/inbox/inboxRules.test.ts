import type { Row } from '@/lib/sync/entities';
import { NOW } from '@/test-support/factories';

import { listRideDecisions } from './inboxRules';
import type { Ride } from '../rides';
import { buildClaimedFields, buildRide } from '../testSupport/buildRide';

const MAYA: Row<'circleMember'> = {
  id: 'member',
  scopeId: 'circle',
  personId: 'maya',
  userId: null,
  guardianId: 'alex',
  name: 'Maya',
  kind: 'tracked',
  role: 'member',
  color: 'pink',
  createdAt: NOW.toISOString(),
};

function isListed(ride: Ride, userId: string): boolean {
  return listRideDecisions([ride], userId, [MAYA], NOW).openRides.length === 1;
}

test.each([
  [0, false],
  [20, true],
  [72, true],
  [73, false],
])('an open leg that departs in %d hours: listed is %s', (hourCount, expected) => {
  expect(isListed(buildRide(hourCount), 'dana')).toBe(expected);
});

test.each([
  ['the organizer, although they declined', 'dana', true],
  ['a rider’s guardian', 'alex', true],
  ['an unanswered candidate', 'sam', true],
  ['a candidate who declined', 'priya', false],
  ['another member', 'noor', false],
])('%s', (_, userId, expected) => {
  const ride = buildRide(20, { responses: { dana: 'declined', priya: 'declined' } });
  expect(isListed(ride, userId)).toBe(expected);
});

test.each([
  ['declined', { status: 'declined' }, true],
  ['pending', { responses: { dana: 'accepted' } }, true],
  ['claimed', buildClaimedFields('sam'), false],
  ['cancelled', { status: 'cancelled' }, false],
] as const)('a %s leg', (_, overrides, expected) => {
  expect(isListed(buildRide(20, overrides), 'dana')).toBe(expected);
});

test('a request for one leg is listed beyond 72 hours', () => {
  expect(isListed(buildRide(200, { requestedDriverId: 'sam' }), 'sam')).toBe(true);
});

test('requests for several legs of a series are one decision', () => {
  const rides = [200, 400].map((hourCount) => buildRide(hourCount, { requestedDriverId: 'sam' }));
  expect(listRideDecisions(rides, 'sam', [], NOW)).toEqual({ openRides: [], requests: [rides] });
});

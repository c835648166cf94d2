import { NOW } from '@/test-support/factories';

import { listCarpoolGroups } from './carpoolGroups';
import { buildRide } from '../testSupport/buildRide';

test('a series is one group that shows its next date that takes place', () => {
  const rides = [
    buildRide(-24),
    buildRide(24, { status: 'cancelled' }),
    buildRide(48),
    buildRide(72),
  ];
  expect(listCarpoolGroups(rides, NOW)).toMatchObject([{ carpool: { id: 'carpool-48' } }]);
});

test('current groups come soonest first, then past groups latest first', () => {
  const rides = [-48, -24, 24, 48].map((hourCount) => buildRide(hourCount, {}, { seriesId: null }));
  expect(listCarpoolGroups(rides, NOW).map(({ id }) => id)).toEqual([
    'carpool-24',
    'carpool-48',
    'carpool--24',
    'carpool--48',
  ]);
});

test('shuttles are omitted', () => {
  expect(listCarpoolGroups([buildRide(24, {}, { kind: 'shuttle' })], NOW)).toEqual([]);
});

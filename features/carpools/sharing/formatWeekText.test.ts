import { NOW } from '@/test-support/factories';

import { formatWeekText, listWeekRides } from './formatWeekText';
import { buildClaimedFields, buildRide, PEOPLE } from '../testSupport/buildRide';

test('a week omits shuttles, other circles, past legs and the eighth day', () => {
  const ride = buildRide(24);
  const rides = [
    buildRide(-1),
    ride,
    buildRide(25, {}, { kind: 'shuttle' }),
    buildRide(26, {}, { scopeId: 'other' }),
    buildRide(7 * 24),
  ];
  expect(listWeekRides(rides, 'circle', NOW, NOW)).toEqual([ride]);
});

test('the user is named by their first name', () => {
  const text = formatWeekText([buildRide(24, buildClaimedFields('dana'))], NOW, PEOPLE);
  expect(text).toContain('There 9:41 AM: Dana drives Maya');
});

test('a cancelled leg is marked', () => {
  const text = formatWeekText([buildRide(24, { status: 'cancelled' })], NOW, PEOPLE);
  expect(text).toContain('There 9:41 AM: cancelled');
});

import { addHours } from 'date-fns';

import { NOW } from '@/test-support/factories';

import { getDateValues } from './formEdits';
import { createRideSchema, type RideValues } from './rideValues';
import { buildRide } from '../testSupport/buildRide';

const { carpool } = buildRide(100);

function listMessages(overrides: Partial<RideValues>): string[] {
  const schema = createRideSchema(carpool, (_, departAt) => departAt <= NOW);
  const { error } = schema.safeParse({ ...getDateValues(carpool, []), ...overrides });
  return error?.issues.map(({ message }) => message) ?? [];
}

function buildLegValues(hourCount: number): RideValues['to'] {
  return { departAt: addHours(NOW, hourCount), pickupText: '' };
}

test.each<[Partial<RideValues>, string]>([
  [{ riderIds: [] }, 'Choose at least one rider.'],
  [{ candidateIds: [] }, 'Choose someone who could drive.'],
  [{ to: buildLegValues(-1) }, 'That time has already passed. Choose a later one.'],
  [{ to: buildLegValues(50) }, 'Choose a time within 48 hours of the event.'],
  [
    { direction: 'to', to: buildLegValues(103) },
    'That’s after the event ends. Choose an earlier time.',
  ],
  [{ from: buildLegValues(99) }, 'The ride home leaves after the ride there.'],
  [{ to: { ...buildLegValues(100), pickupText: 'x'.repeat(201) } }, 'Keep it to 200 characters.'],
])('refusal %#', (overrides, message) => {
  expect(listMessages(overrides)).toEqual([message]);
});

test('a leg that is not chosen is not validated', () => {
  const to = { ...buildLegValues(-1), pickupText: 'x'.repeat(201) };
  expect(listMessages({ direction: 'from', to })).toEqual([]);
});

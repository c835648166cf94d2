import { addMinutes } from 'date-fns';

import { buildDateUpdates, buildSeriesUpdates, getDateValues } from './formEdits';
import { buildRide } from '../testSupport/buildRide';

const { carpool, leg } = buildRide(24);
const before = getDateValues(carpool, [leg]);

test('an unchanged form sends nothing', () => {
  expect(buildDateUpdates(carpool.id, [leg], before, getDateValues(carpool, [leg]))).toEqual([]);
});

test('a date sends only the fields that changed', () => {
  const after = { ...before, candidateIds: ['sam'], to: { ...before.to, pickupText: 'Gate' } };
  expect(
    buildDateUpdates(carpool.id, [leg], before, after).map(
      (edit) => edit.kind === 'mutation' && [edit.entity, edit.values],
    ),
  ).toEqual([
    ['leg', { pickupText: 'Gate' }],
    ['carpool', { candidateIds: ['sam'] }],
  ]);
});

test('a series sends a changed departure as an offset', () => {
  const after = { ...before, to: { ...before.to, departAt: addMinutes(before.to.departAt, 15) } };
  expect(buildSeriesUpdates('series', carpool, before, after)).toEqual([
    expect.objectContaining({ values: { toOffsetMinutes: -45 } }),
  ]);
});

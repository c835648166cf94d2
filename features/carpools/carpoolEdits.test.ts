import { addHours } from 'date-fns';

import { NOW } from '@/test-support/factories';

import { buildSeriesEnd } from './carpoolEdits';
import { buildRide } from './testSupport/buildRide';

const RIDES = [buildRide(24), buildRide(48)];

test('ending a series previews the removal of later dates only', () => {
  const { previews } = buildSeriesEnd('series', RIDES, addHours(NOW, 25), NOW);
  const removedIds = previews.filter(({ type }) => type === 'remove').map(({ rowId }) => rowId);
  expect(removedIds).toEqual(['leg-48', 'carpool-48']);
});

test('ending a series before its first date deletes it', () => {
  expect(buildSeriesEnd('series', RIDES, NOW, NOW)).toMatchObject({ action: 'delete' });
});

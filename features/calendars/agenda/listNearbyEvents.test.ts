import fc from 'fast-check';

import { NOW } from '@/test-support/factories';

import { getEventRange, isWithinRange } from './entries';
import { listNearbyEvents } from './listNearbyEvents';
import { buildEvent } from './testSupport/factories';

const HOUR_MS = 3_600_000;

const ranges = fc.tuple(fc.nat(96), fc.nat(30)).map(([startHour, hourCount]) => ({
  startTime: NOW.getTime() + startHour * HOUR_MS,
  endTime: NOW.getTime() + (startHour + hourCount) * HOUR_MS,
}));

test('every event in the range is listed once', () => {
  fc.assert(
    fc.property(ranges, ranges, ({ startTime, endTime }, range) => {
      const event = buildEvent(
        'Chess',
        new Date(startTime).toISOString(),
        new Date(endTime).toISOString(),
      );
      fc.pre(isWithinRange(getEventRange(event), range));
      expect(listNearbyEvents([event], range)).toEqual([event]);
    }),
    { seed: 1 },
  );
});

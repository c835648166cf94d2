import { addDays } from 'date-fns';

import type { DayItem } from '@/features/calendars/agenda/agenda';
import { NOW } from '@/test-support/factories';

import { addRiderItems } from './addRiderItems';
import { buildRide } from './testSupport/buildRide';

const RIDE = buildRide(2);

test('a ride without its event gets a line with its riders', () => {
  expect(addRiderItems([], [RIDE], NOW)).toMatchObject([
    { entry: { title: `Ride to ${RIDE.carpool.title}`, personIds: RIDE.leg.riderIds } },
  ]);
});

test('a ride on another day gets no line', () => {
  expect(addRiderItems([], [RIDE], addDays(NOW, 1))).toEqual([]);
});

test('a ride whose event is listed under another id gets no line', () => {
  const { title, startAt } = RIDE.carpool;
  const entry = { kind: 'event', title, startTime: Date.parse(startAt), eventIds: ['copy'] };
  const items = [{ entry }] as DayItem[];

  expect(addRiderItems(items, [RIDE], NOW)).toEqual(items);
});

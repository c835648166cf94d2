import { addDays, addMinutes } from 'date-fns';
import { assert, integer, property } from 'fast-check';

import { NOW } from '@/test-support/factories';
import { formatIsoDate } from '@/utils/formatDate';

import { buildRefill } from '../testSupport/factories';
import {
  getDaysLeft,
  getRefillDate,
  getRefillStatus,
  isEscalatedTo,
  needsDecision,
} from './refill';

it('has leadDays of supply left throughout the refill date, across clock changes', () => {
  const dayOffset = integer({ min: 0, max: 730 });
  const minuteOfDay = integer({ min: 0, max: 23 * 60 - 1 });
  assert(
    property(
      dayOffset,
      integer({ min: 8, max: 365 }),
      minuteOfDay,
      (offset, supplyDays, minute) => {
        const refill = buildRefill({
          lastFilledAt: formatIsoDate(addDays(NOW, offset)),
          supplyDays,
        });

        expect(getDaysLeft(refill, addMinutes(getRefillDate(refill), minute))).toBe(
          refill.leadDays,
        );
      },
    ),
    { seed: 1 },
  );
});

it('never has a negative supply', () => {
  expect(getDaysLeft(buildRefill({ lastFilledAt: '2026-01-01' }), NOW)).toBe(0);
});

it.each([
  ['2027-03-05T12:00', 'stocked'],
  ['2027-03-11T23:59', 'soon'],
  ['2027-03-12T00:00', 'due'],
])('at %s is %s', (time, expected) => {
  expect(getRefillStatus(buildRefill(), new Date(time))).toBe(expected);
});

describe('needsDecision', () => {
  it.each([
    ['before the refill date', {}, '2027-03-11T23:59', false],
    ['on the refill date', {}, '2027-03-12T00:00', true],
    ['while snoozed', { snoozedUntil: '2027-03-13T14:00:00Z' }, '2027-03-12T12:00', false],
    ['after a snooze', { snoozedUntil: '2027-03-13T14:00:00Z' }, '2027-03-13T12:00', true],
    ['on the day of the order', { orderedAt: '2027-03-12' }, '2027-03-12T18:00', false],
    ['on the day after the order', { orderedAt: '2027-03-12' }, '2027-03-13T08:00', true],
    ['long after the supply has ended', {}, '2027-06-01T08:00', true],
  ])('%s', (_, overrides, time, expected) => {
    expect(needsDecision(buildRefill(overrides), new Date(time), true)).toBe(expected);
  });

  it('ends for a read-only refill three days after its supply', () => {
    expect(needsDecision(buildRefill(), new Date('2027-03-22T12:00'), false)).toBe(true);
    expect(needsDecision(buildRefill(), new Date('2027-03-23T12:00'), false)).toBe(false);
  });
});

it('escalates an assigned refill to its owner two days before the supply ends', () => {
  const refill = buildRefill({ assigneeId: 'sam' });

  expect(isEscalatedTo(refill, refill.ownerId, new Date('2027-03-16T23:59'))).toBe(false);
  expect(isEscalatedTo(refill, refill.ownerId, new Date('2027-03-17T00:00'))).toBe(true);
});

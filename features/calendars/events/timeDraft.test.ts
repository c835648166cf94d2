import { addMinutes, format } from 'date-fns';
import * as fc from 'fast-check';

import { NOW } from '@/test-support/factories';

import {
  createTimeDraft,
  describeInvalidRepeat,
  describeInvalidTimes,
  listWeeklyRepeats,
  moveStart,
  parseEventTimes,
  serializeTimeDraft,
  type TimeDraft,
} from './timeDraft';

const PRACTICE: TimeDraft = {
  allDay: false,
  start: new Date('2027-03-10T16:30'),
  end: new Date('2027-03-10T17:30'),
};
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const drafts = fc
  .record({ allDay: fc.boolean(), day: fc.nat(730), minute: fc.nat(1439), length: fc.nat(5000) })
  .map(({ allDay, day, minute, length }) => {
    const start = new Date(2027, 0, 1 + day, 0, minute);
    return { allDay, start, end: addMinutes(start, length) };
  });

it('starts an event for today at the next full hour', () => {
  expect(createTimeDraft(NOW, NOW).start).toEqual(new Date('2027-03-09T10:00'));
});

it('stores an all-day event with an exclusive end date', () => {
  expect(serializeTimeDraft({ ...PRACTICE, allDay: true })).toMatchObject({
    startAt: null,
    startDate: '2027-03-10',
    endDate: '2027-03-11',
  });
});

it('moves the end with the start', () => {
  const { end } = moveStart(PRACTICE, new Date('2027-03-20T18:00'));

  expect(end).toEqual(new Date('2027-03-20T19:00'));
});

it('includes a repeat that falls on the last day', () => {
  expect(listWeeklyRepeats(PRACTICE, new Date('2027-03-24T00:00'))).toHaveLength(3);
});

it.each([
  ['2027-03-16T23:00', 'Choose a date at least a week after the start.'],
  ['2027-03-17T00:00', null],
  ['2028-03-11T00:00', 'An event can repeat for up to 12 months.'],
])('checks a repeat until %s', (lastDay, expectedMessage) => {
  expect(describeInvalidRepeat(PRACTICE, new Date(lastDay))).toBe(expectedMessage);
});

it('stores the same times after they are opened in the form', () => {
  fc.assert(
    fc.property(drafts, (draft) => {
      const times = serializeTimeDraft(draft);
      expect(serializeTimeDraft(parseEventTimes(times))).toEqual(times);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the weekday and wall-clock time of a weekly repeat across DST', () => {
  const starts = listWeeklyRepeats(PRACTICE, new Date('2028-03-10T00:00')).map(({ start }) =>
    format(start, 'EEE HH:mm'),
  );

  expect(new Set(starts)).toEqual(new Set(['Wed 16:30']));
});

it('never repeats into an end before the start', () => {
  const acrossDstGap = {
    allDay: false,
    start: new Date('2027-03-07T02:45'),
    end: new Date('2027-03-07T03:15'),
  };
  fc.assert(
    fc.property(drafts, (draft) =>
      listWeeklyRepeats(draft, new Date('2029-01-01T00:00')).every(
        (repeat) => describeInvalidTimes(repeat) === null,
      ),
    ),
    { ...PROPERTY_OPTIONS, examples: [[acrossDstGap]] },
  );
});

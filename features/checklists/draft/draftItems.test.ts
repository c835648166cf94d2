import { addDays, differenceInCalendarDays } from 'date-fns';
import { assert, integer, property } from 'fast-check';

import { NOW } from '@/test-support/factories';
import { formatIsoDate } from '@/utils/formatDate';

import { computeDueAt, formatLeadTime, groupDraftItems, type DraftItem } from './draftItems';
import { BLANK_OCCASION } from './occasion';

const OCCASION = { ...BLANK_OCCASION, startDate: '2027-03-19' };

function buildDraftItem(daysBefore: number | null): DraftItem {
  return { key: String(daysBefore), text: 'Pack', daysBefore, assigneeId: null, isTyped: false };
}

describe('computeDueAt', () => {
  it('is 09:00 on the day counted back, across any clock change', () => {
    assert(
      property(
        integer({ min: 1, max: 365 }),
        integer({ min: 0, max: 180 }),
        (offset, daysBefore) => {
          const start = addDays(NOW, offset + daysBefore);
          const occasion = { ...OCCASION, startDate: formatIsoDate(start) };
          const dueAt = computeDueAt(occasion, daysBefore, NOW)!;
          expect([differenceInCalendarDays(start, dueAt), dueAt.getHours()]).toEqual([
            daysBefore,
            9,
          ]);
        },
      ),
      { seed: 1 },
    );
  });

  it('is an hour before an early start', () => {
    const occasion = { ...OCCASION, startAt: '2027-03-19T08:30:00-04:00' };

    expect(computeDueAt(occasion, 0, NOW)).toEqual(new Date('2027-03-19T07:30:00-04:00'));
  });

  it('is null once that time has passed', () => {
    expect(computeDueAt(OCCASION, 10, NOW)).toBeNull();
  });

  it('is null for an occasion without a date', () => {
    expect(computeDueAt(BLANK_OCCASION, 1, NOW)).toBeNull();
  });
});

describe('groupDraftItems', () => {
  it('puts the passed and undated items first, then the rest earliest first', () => {
    const groups = groupDraftItems([0, 21, 7, null].map(buildDraftItem), OCCASION, NOW);

    expect(groups.map(({ daysBefore, items }) => [daysBefore, items.length])).toEqual([
      [null, 2],
      [7, 1],
      [0, 1],
    ]);
  });
});

describe('formatLeadTime', () => {
  it.each([
    [21, 'Three weeks before'],
    [7, 'One week before'],
    [10, '10 days before'],
    [1, 'The day before'],
    [0, 'On the day'],
  ])('words %i days', (daysBefore, expected) => expect(formatLeadTime(daysBefore)).toBe(expected));
});

import { parseISO } from 'date-fns';

import type { Row } from '@/lib/sync/entities';
import { NOW, USER_ID } from '@/test-support/factories';

import { buildAgenda, getDayRange, listDayItems, type AgendaInput } from './agenda';
import { markDays } from './monthMarks';
import {
  buildAgendaInput,
  buildAllDayEvent,
  buildDrive,
  buildEvent,
} from './testSupport/factories';

const WEEK = getDayRange(NOW, 8);

function listItems(events: Row<'event'>[], overrides: Partial<AgendaInput> = {}) {
  return listDayItems(buildAgenda(buildAgendaInput(events, overrides), WEEK), NOW, USER_ID);
}

function listMarkedDays(event: Row<'event'>) {
  const marks = markDays(buildAgenda(buildAgendaInput([event]), WEEK), WEEK, USER_ID, '');
  return [...marks].filter(([, { entryCount }]) => entryCount > 0).map(([day]) => day);
}

test('all-day events come first, then timed ones by start', () => {
  const items = listItems([
    buildEvent('Piano', '17:30', '18:00'),
    buildEvent('Review', '11:00', '12:00'),
    buildAllDayEvent('Picture day', '2027-03-09', '2027-03-10'),
  ]);

  expect(items.map(({ entry }) => entry.title)).toEqual(['Picture day', 'Review', 'Piano']);
});

test('the same title and times in two sources show once, with the people of both', () => {
  const copy = buildEvent(' soccer', '16:30', '17:30', { sourceId: 'team' });

  const items = listItems([buildEvent('Soccer', '16:30', '17:30'), copy]);

  expect(items.map(({ entry }) => entry.personIds)).toEqual([[USER_ID, 'maya']]);
});

test('an event whose source is left out is not shown', () => {
  expect(listItems([buildEvent('Piano', '17:30', '18:00')], { sources: new Map() })).toEqual([]);
});

test('an all-day event is on each of its days across a DST change, and not on its end date', () => {
  expect(listMarkedDays(buildAllDayEvent('Lake', '2027-03-13', '2027-03-15'))).toEqual([
    '2027-03-13',
    '2027-03-14',
  ]);
});

test('an overnight event is on both of its days', () => {
  expect(listMarkedDays(buildEvent('Sleepover', '19:00', '2027-03-10T09:00'))).toEqual([
    '2027-03-09',
    '2027-03-10',
  ]);
});

test('an event that ends at midnight is not on the next day', () => {
  expect(listMarkedDays(buildEvent('Party', '20:00', '2027-03-10T00:00'))).toEqual(['2027-03-09']);
});

test('a zero-length event at midnight is on the day that it starts', () => {
  expect(listMarkedDays(buildEvent('Due', '2027-03-10T00:00', '2027-03-10T00:00'))).toEqual([
    '2027-03-10',
  ]);
});

test('the day on which clocks go forward has 23 hours', () => {
  const { startTime, endTime } = getDayRange(parseISO('2027-03-14'));

  expect((endTime - startTime) / 3_600_000).toBe(23);
});

describe('a drive', () => {
  const drive = buildDrive('16:10', '16:30');

  test('is shown on its event’s line', () => {
    const items = listItems([buildEvent('Soccer', '16:30', '17:30')], { drives: [drive] });

    expect(items.map(({ entry, ownDrives }) => [entry.kind, ownDrives])).toEqual([
      ['event', [drive]],
    ]);
  });

  test('has its own line when the driver does not have the event', () => {
    expect(listItems([], { drives: [drive] })[0]?.entry.title).toBe('Drive for Soccer');
  });

  test('of someone else is not shown', () => {
    expect(listItems([], { drives: [{ ...drive, driverId: 'sam' }] })).toEqual([]);
  });
});

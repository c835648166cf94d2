import { format } from 'date-fns';
import { array, assert, constantFrom, integer, oneof, property, string } from 'fast-check';

import { MONTHLY_REPEAT } from '../recurrence';
import type { NamedPerson } from './findAssignee';
import { parseQuickAdd, type QuickAddOptions } from './parseQuickAdd';

/** A Tuesday. */
const NOW = new Date('2027-03-09T09:41');
const PEOPLE = ['Sam', 'Maya', 'Zoë Ng', 'Alex Ray', 'Alex Wu'].map((name) => ({ id: name, name }));

function parseText(text: string, options: Partial<QuickAddOptions<NamedPerson>> = {}) {
  const result = parseQuickAdd(text, {
    now: NOW,
    isDayFirst: false,
    people: PEOPLE,
    ignoredParts: [],
    ...options,
  });
  return { ...result, due: result.dueAt && format(result.dueAt, 'MM-dd HH:mm') };
}

describe('parseQuickAdd', () => {
  it('reads a date, a repeat and an assignee', () => {
    expect(parseText('  bins out  EVERY thursday 7PM sam ')).toMatchObject({
      title: 'Bins out',
      due: '03-11 19:00',
      repeat: { intervalDays: 7 },
      assignee: { id: 'Sam' },
    });
  });

  it.each([
    ['remind me to call mom at 5', 'Call mom', '03-09 17:00'],
    ['call mom at 8', 'Call mom', '03-09 20:00'],
    ['wake at 06:30', 'Wake', '03-10 06:30'],
    ['Tomorrow call the dentist at 3', 'Call the dentist', '03-10 15:00'],
    ['Check the oven in 20 minutes', 'Check the oven', '03-09 10:01'],
    ['Walk for 20 minutes tomorrow', 'Walk for 20 minutes', '03-10 09:00'],
    ['Book a table for 4 for Friday', 'Book a table for 4', '03-12 09:00'],
    ['Friday’s homework by Thursday', 'Friday’s homework', '03-11 09:00'],
    ['Trip form today', 'Trip form', '03-09 11:00'],
    ['Trip form tonight', 'Trip form', '03-09 19:00'],
    ['Trip form Tuesday 5pm', 'Trip form', '03-09 17:00'],
    ['Trip form Tuesday 8am', 'Trip form', '03-16 08:00'],
    ['Trip form next week', 'Trip form', '03-16 09:00'],
    ['Dentist 3/15 2:30pm', 'Dentist', '03-15 14:30'],
    ['Pay rent on the 1st', 'Pay rent', '04-01 09:00'],
    ['ゴミ出し tomorrow 🗑️', 'ゴミ出し 🗑️', '03-10 09:00'],
    ['iPad repair Friday', 'iPad repair', '03-12 09:00'],
  ])('reads the date in "%s"', (text, title, due) => {
    expect(parseText(text)).toMatchObject({ title, due, repeat: null });
  });

  it('reads the day first where the locale does', () => {
    expect(parseText('Dentist on 5/4', { isDayFirst: true }).due).toBe('04-05 09:00');
  });

  it.each([
    'Pack sun hat',
    'Evening walk',
    'Wait a second for the sun',
    'Buy 2-3 apples',
    'Buy 1/2 gallon of milk',
    'Order 2 m of cable',
    'Call April',
    'Call Sam',
    'Buy the 5th book',
    'Pay the bill from yesterday',
    'Send the weekly report',
  ])('leaves "%s" as a plain title', (text) => {
    expect(parseText(text)).toMatchObject({ title: text, due: null, repeat: null, assignee: null });
  });

  it.each([
    ['Vitamins daily', 1, null],
    ['Vitamins every night at 9', 1, '03-09 21:00'],
    ['Vitamins every three days', 3, null],
    ['Vitamins on Thursdays', 7, '03-11 09:00'],
    ['every other Friday vitamins', 14, '03-12 09:00'],
    ['Vitamins every 90 days', 90, null],
  ])('reads the repeat in "%s"', (text, intervalDays, due) => {
    expect(parseText(text)).toMatchObject({ title: 'Vitamins', due, repeat: { intervalDays } });
  });

  it('reads a day of every month', () => {
    expect(parseText('Pay rent on the 1st of every month')).toMatchObject({
      title: 'Pay rent',
      due: '04-01 09:00',
      repeat: MONTHLY_REPEAT,
    });
  });

  it.each([
    'Gym every Monday and Thursday',
    'Lunches every weekday',
    'Filter every 400 days',
    'Filter every 0 days',
  ])('reports the unsupported repeat in "%s"', (text) => {
    expect(parseText(text)).toMatchObject({
      title: text,
      due: null,
      repeat: null,
      hasUnsupportedRepeat: true,
    });
  });

  it.each([
    ['Remind Sam to buy milk', 'Sam'],
    ['Sam: buy milk', 'Sam'],
    ['Buy @maya milk', 'Maya'],
    ['Buy milk, zoe\u0308', 'Zoë Ng'],
    ['Buy milk tomorrow Alex Wu', 'Alex Wu'],
  ])('reads the assignee in "%s"', (text, id) => {
    expect(parseText(text)).toMatchObject({ title: 'Buy milk', assignee: { id } });
  });

  it('does not choose between two people with one first name', () => {
    expect(parseText('Alex: buy milk').assignee).toBeNull();
  });

  it.each([
    ['assignee', { title: 'Bins out Sam', assignee: null }],
    ['repeat', { title: 'Bins out', repeat: null, due: '03-11 19:00' }],
    ['dueAt', { title: 'Bins out every Thursday 7pm', due: null }],
  ] as const)('ignores a removed %s', (part, expected) => {
    expect(parseText('Bins out every Thursday 7pm Sam', { ignoredParts: [part] })).toMatchObject(
      expected,
    );
  });

  it('returns only future dates and valid intervals, for any text at any time', () => {
    const word = oneof(
      string({ unit: 'grapheme', maxLength: 6 }),
      constantFrom(
        ...'every other 0 3 31 400 days month on the 31st at 7pm 12am today tonight yesterday last Friday Sam , in ago'.split(
          ' ',
        ),
      ),
    );
    assert(
      property(
        array(word, { maxLength: 8 }),
        integer({ min: 0, max: 525_600 }),
        (words, minute) => {
          const now = new Date(2027, 0, 1, 0, minute);

          const { dueAt, repeat } = parseText(words.join(' '), { now });

          expect(dueAt === null || dueAt > now).toBe(true);
          expect(repeat === null || (repeat.intervalDays >= 1 && repeat.intervalDays <= 365)).toBe(
            true,
          );
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});

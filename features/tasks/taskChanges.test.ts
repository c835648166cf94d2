import { addDays, addMinutes } from 'date-fns';
import { assert, boolean, constantFrom, integer, property, record } from 'fast-check';

import { createDayRepeat, MONTHLY_REPEAT } from './recurrence';
import type { Task } from './task';
import { buildTask, toInstant } from './testSupport/buildTask';
import { buildCompletion, buildSkip, invertChanges } from './taskChanges';

function buildRecurringTask(due: string, overrides: Partial<Task> = {}): Task {
  const dueAt = toInstant(due);
  return buildTask({ dueAt, repeatAnchorAt: dueAt, intervalDays: 7, ...overrides });
}

function completeAt(task: Task, wallTime: string): Task {
  return { ...task, ...buildCompletion(task, new Date(wallTime)) };
}

describe('buildCompletion', () => {
  it('marks a one-off task done', () => {
    expect(completeAt(buildTask(), '2027-03-09T10:00').doneAt).toBe(toInstant('2027-03-09T10:00'));
  });

  it('counts from the completion by default, at the same time of day across DST', () => {
    const task = completeAt(buildRecurringTask('2027-03-04T19:00'), '2027-03-09T10:00');

    expect(task.dueAt).toBe(toInstant('2027-03-16T19:00'));
  });

  it('keeps a fixed schedule and passes over missed occurrences', () => {
    const task = buildRecurringTask('2027-02-11T19:00', { repeatBasis: 'schedule' });

    expect(completeAt(task, '2027-03-09T10:00').dueAt).toBe(toInstant('2027-03-11T19:00'));
  });

  it('advances a fixed schedule that is completed early', () => {
    const task = buildRecurringTask('2027-03-11T19:00', { repeatBasis: 'schedule' });

    expect(completeAt(task, '2027-03-11T18:00').dueAt).toBe(toInstant('2027-03-18T19:00'));
  });

  it('clamps the 31st to February and returns to it in March', () => {
    const task = buildRecurringTask('2027-01-31T09:00', {
      ...MONTHLY_REPEAT,
      repeatBasis: 'schedule',
    });

    const february = completeAt(task, '2027-01-31T10:00');
    const march = completeAt(february, '2027-02-28T10:00');

    expect([february.dueAt, march.dueAt]).toEqual(
      ['2027-02-28T09:00', '2027-03-31T09:00'].map(toInstant),
    );
  });

  it('returns to a time of day that DST skipped once', () => {
    const task = buildRecurringTask('2027-03-13T02:30', { intervalDays: 1 });

    const next = completeAt(completeAt(task, '2027-03-13T08:00'), '2027-03-14T08:00');

    expect(next.dueAt).toBe(toInstant('2027-03-15T02:30'));
  });

  it('advances once when completed twice', () => {
    const task = completeAt(
      buildRecurringTask('2027-03-11T19:00', { repeatBasis: 'schedule' }),
      '2027-03-11T18:00',
    );

    expect(buildCompletion(task, new Date('2027-03-11T18:05'))).toBeNull();
  });

  it('gives one due date when two phones complete the same occurrence', () => {
    const task = buildRecurringTask('2027-03-11T19:00', { repeatBasis: 'schedule' });

    expect(completeAt(task, '2027-03-11T18:00').dueAt).toBe(
      completeAt(task, '2027-03-12T08:00').dueAt,
    );
  });

  it('ends a snooze', () => {
    const task = buildRecurringTask('2027-03-04T19:00', {
      snoozedUntil: toInstant('2027-04-01T09:00'),
    });

    expect(completeAt(task, '2027-03-09T10:00').snoozedUntil).toBeNull();
  });

  it('always moves the due date into the future, at the anchor’s time of day', () => {
    const inputs = record({
      anchorDay: integer({ min: 0, max: 730 }),
      anchorMinute: integer({ min: 4 * 60, max: 1439 }),
      delayMinutes: integer({ min: -60_000, max: 600_000 }),
      intervalDays: integer({ min: 1, max: 365 }),
      isMonthly: boolean(),
      repeatBasis: constantFrom('completion' as const, 'schedule' as const),
    });
    assert(
      property(
        inputs,
        ({ anchorDay, anchorMinute, delayMinutes, intervalDays, isMonthly, repeatBasis }) => {
          const anchor = new Date(2027, 0, 1 + anchorDay, 0, anchorMinute);
          const now = addMinutes(anchor, delayMinutes);
          const repeat = isMonthly ? MONTHLY_REPEAT : createDayRepeat(intervalDays);
          const task = buildRecurringTask(anchor.toISOString(), { ...repeat, repeatBasis });

          const nextDueAt = new Date(buildCompletion(task, now)?.dueAt ?? 0);

          expect(nextDueAt > now).toBe(true);
          expect(nextDueAt.getHours() * 60 + nextDueAt.getMinutes()).toBe(anchorMinute);
          expect(
            nextDueAt <= addDays(delayMinutes > 0 ? now : anchor, repeat.intervalDays + 2),
          ).toBe(true);
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('buildSkip', () => {
  it('advances without recording a completion', () => {
    const task = buildRecurringTask('2027-03-11T19:00');

    const skipped = {
      ...task,
      ...buildSkip(task, createDayRepeat(7), new Date('2027-03-09T10:00')),
    };

    expect(skipped).toMatchObject({ dueAt: toInstant('2027-03-18T19:00'), lastDoneAt: null });
  });
});

describe('invertChanges', () => {
  it('restores the task', () => {
    const task = buildRecurringTask('2027-03-04T19:00', {
      snoozedUntil: toInstant('2027-03-05T09:00'),
    });
    const changes = buildCompletion(task, new Date('2027-03-09T10:00')) ?? {};

    expect({ ...task, ...changes, ...invertChanges(task, changes) }).toEqual(task);
  });
});

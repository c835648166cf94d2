import { subHours } from 'date-fns';

import type { Task } from './task';
import { buildTask, toInstant } from './testSupport/buildTask';
import { groupTasks, isOverdue, isOverdueForAWhile } from './taskStatus';

const NOW = new Date('2027-03-09T09:41');
const PAST = toInstant('2027-03-05T09:00');
const FUTURE = toInstant('2027-03-12T09:00');
const getHoursAgo = (hours: number) => subHours(NOW, hours).toISOString();

describe('isOverdueForAWhile', () => {
  it.each<[string, Partial<Task>, boolean]>([
    ['last done 11 days ago', { lastDoneAt: getHoursAgo(11 * 24) }, true],
    ['last done exactly 1.5 intervals ago', { lastDoneAt: getHoursAgo(252) }, false],
    ['never done and created 11 days ago', { createdAt: getHoursAgo(11 * 24) }, true],
    ['never done and first due later', { dueAt: FUTURE }, false],
    ['snoozed', { lastDoneAt: getHoursAgo(300), snoozedUntil: FUTURE }, false],
    ['skipped', { lastDoneAt: getHoursAgo(300), skippedAt: PAST, dueAt: FUTURE }, false],
    ['skipped and due again', { lastDoneAt: getHoursAgo(300), skippedAt: getHoursAgo(200) }, true],
    ['not recurring', { intervalDays: null }, false],
  ])('for a weekly task that is %s', (_, overrides, expected) => {
    expect(isOverdueForAWhile(buildTask({ intervalDays: 7, dueAt: PAST, ...overrides }), NOW)).toBe(
      expected,
    );
  });
});

describe('isOverdue', () => {
  it.each<[string, Partial<Task>, boolean]>([
    ['past its due date', { dueAt: PAST }, true],
    ['snoozed', { dueAt: PAST, snoozedUntil: FUTURE }, false],
    ['past its snooze', { snoozedUntil: PAST }, true],
    ['done', { dueAt: PAST, doneAt: PAST }, false],
    ['undated', {}, false],
  ])('for a task that is %s', (_, overrides, expected) => {
    expect(isOverdue(buildTask(overrides), NOW)).toBe(expected);
  });
});

describe('groupTasks', () => {
  it('puts each task in one section, soonest first', () => {
    const groups = groupTasks(
      [
        buildTask({ id: 'evening', dueAt: toInstant('2027-03-09T23:59') }),
        buildTask({ id: 'morning', dueAt: toInstant('2027-03-09T00:00') }),
        buildTask({ id: 'past', dueAt: PAST }),
        buildTask({ id: 'weekly', dueAt: PAST, intervalDays: 7 }),
        buildTask({ id: 'snoozed', dueAt: PAST, snoozedUntil: FUTURE }),
        buildTask({ id: 'undated' }),
        buildTask({ id: 'done', doneAt: PAST }),
        buildTask({ id: 'done long ago', doneAt: toInstant('2027-01-05T09:00') }),
      ],
      NOW,
    );

    expect(groups).toMatchObject({
      overdueForAWhile: [{ id: 'weekly' }],
      stillOpen: [{ id: 'past' }],
      today: [{ id: 'morning' }, { id: 'evening' }],
      comingUp: [{ id: 'snoozed' }],
      anytime: [{ id: 'undated' }],
      done: [{ id: 'done' }],
    });
  });
});

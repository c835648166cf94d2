import type { Task } from '../task';
import { buildTask, toInstant } from '../testSupport/buildTask';
import {
  buildTaskFields,
  createTaskFormSchema,
  diffTaskFields,
  getFormValues,
  type TaskFormValues,
} from './taskFormValues';

const NOW = new Date('2027-03-09T09:41');
const WEEKLY_TASK = buildTask({
  intervalDays: 7,
  dueAt: '2027-03-05T00:00:00Z',
  repeatAnchorAt: '2027-01-08T00:00:00Z',
  lastDoneAt: '2027-02-26T01:00:00.123456Z',
  snoozedUntil: toInstant('2027-03-20T09:00'),
});

function buildValues(overrides: Partial<TaskFormValues>, stored?: Task): TaskFormValues {
  return { ...getFormValues(stored ?? buildTask()), ...overrides };
}

function listInvalidFields(overrides: Partial<TaskFormValues>, stored?: Task) {
  const result = createTaskFormSchema(stored, () => NOW).safeParse(buildValues(overrides, stored));
  return result.error?.issues.map((issue) => issue.path[0]) ?? [];
}

function listChanges(overrides: Partial<TaskFormValues>) {
  return diffTaskFields(
    WEEKLY_TASK,
    buildTaskFields(buildValues(overrides, WEEKLY_TASK), WEEKLY_TASK, NOW),
  );
}

describe('createTaskFormSchema', () => {
  it.each<[string, Partial<TaskFormValues>]>([
    ['title', { title: ' \n ' }],
    ['title', { title: 'x'.repeat(121) }],
    ['dueAt', { dueAt: new Date('2027-03-09T09:40') }],
    ['lastDoneAt', { repeatChoice: 'weekly', lastDoneAt: new Date('2027-03-10T00:00') }],
  ])('reports an invalid %s', (field, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([field]);
  });

  it.each(['', '0', '366', '1.5', '-3', 'ten'])('reports the interval "%s"', (customDays) => {
    expect(listInvalidFields({ repeatChoice: 'custom', customDays })).toEqual(['customDays']);
  });

  it.each(['1', ' 365 ', '１０'])('accepts the interval "%s"', (customDays) => {
    expect(listInvalidFields({ repeatChoice: 'custom', customDays })).toEqual([]);
  });

  it('counts an emoji as one character', () => {
    expect(listInvalidFields({ title: '🌱'.repeat(120) })).toEqual([]);
  });

  it('accepts a stored due date that is past', () => {
    expect(listInvalidFields({}, { ...WEEKLY_TASK, createdAt: NOW.toISOString() })).toEqual([]);
  });
});

describe('buildTaskFields', () => {
  it('derives a past due date from the day it was last done', () => {
    const values = buildValues({
      repeatChoice: 'weekly',
      lastDoneAt: new Date('2027-02-26T20:00'),
    });

    expect(buildTaskFields(values, undefined, NOW).dueAt).toBe(toInstant('2027-03-05T09:00'));
  });

  it('makes an undated recurring task due after one interval', () => {
    const fields = buildTaskFields(buildValues({ repeatChoice: 'monthly' }), undefined, NOW);

    expect(fields).toMatchObject({
      dueAt: toInstant('2027-04-09T09:00'),
      intervalDays: 30,
      repeatsMonthly: true,
    });
  });

  it('changes only the title when only the title was edited', () => {
    expect(listChanges({ title: 'Water the ferns' })).toEqual({ title: 'Water the ferns' });
  });

  it('moves the anchor and ends the snooze when a date is picked', () => {
    const dueAt = toInstant('2027-03-12T08:00');

    expect(listChanges({ dueAt: new Date(dueAt) })).toEqual({
      dueAt,
      repeatAnchorAt: dueAt,
      snoozedUntil: null,
    });
  });

  it('derives the due date again, at its time of day, when the last completion is corrected', () => {
    expect(listChanges({ lastDoneAt: new Date('2027-03-08T12:00') }).dueAt).toBe(
      toInstant('2027-03-15T19:00'),
    );
  });
});

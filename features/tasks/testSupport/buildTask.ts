import { EMPTY_TASK_FIELDS, type Task } from '../task';

/** Converts a local `wallTime` such as 2027-03-09T09:41 to a UTC ISO 8601 instant. */
export function toInstant(wallTime: string): string {
  return new Date(wallTime).toISOString();
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...EMPTY_TASK_FIELDS,
    id: 'task-1',
    scopeId: 'dana',
    ownerId: 'dana',
    title: 'Water the plants',
    createdAt: toInstant('2027-01-01T09:00'),
    ...overrides,
  };
}

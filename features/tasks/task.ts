import { z } from 'zod';

import type { Row } from '@/lib/sync/entities';

export type Task = Row<'task'>;

/** The values that a phone writes. */
export type TaskFields = Omit<Task, 'id' | 'ownerId' | 'createdAt'>;
export type TaskChanges = Partial<TaskFields>;

export const EMPTY_TASK_FIELDS: Omit<TaskFields, 'scopeId'> = {
  title: '',
  assigneeId: null,
  dueAt: null,
  snoozedUntil: null,
  doneAt: null,
  intervalDays: null,
  repeatsMonthly: false,
  repeatBasis: 'completion',
  repeatAnchorAt: null,
  lastDoneAt: null,
  skippedAt: null,
  fitness: false,
};

/** The hour of a due date that was given without a time. */
export const DEFAULT_DUE_HOUR = 9;

const MAX_TITLE_LENGTH = 120;

export const titleSchema = z
  .string()
  .overwrite((title) => title.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(1, 'Give this task a name.')
  // The server counts code points, where `length` counts an emoji twice.
  .refine(
    (title) => [...title].length <= MAX_TITLE_LENGTH,
    `A task’s name can be up to ${MAX_TITLE_LENGTH} characters.`,
  );

import { buildCreate, buildDelete, buildUpdate } from '@/lib/sync/edits';
import type { Session } from '@/lib/session/openSession';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import { enqueueWithUndo, showToast } from '@/lib/toast';
import { generateId } from '@/utils/generateId';

import { formatDayInSentence, formatMomentInSentence } from './formatTask';
import type { Repeat } from './recurrence';
import type { Task, TaskChanges, TaskFields } from './task';
import { buildCompletion, buildSkip, invertChanges } from './taskChanges';

/** The edit is sent at once, so that other phones stop nudging. Undo sends its inverse. */
async function updateWithUndo(
  sync: SyncEngine,
  task: Task,
  changes: TaskChanges,
  message: string,
): Promise<void> {
  await sync.enqueue(buildUpdate('task', task.id, changes));
  showToast({
    message: `${task.title}: ${message}`,
    onUndo: () => sync.enqueue(buildUpdate('task', task.id, invertChanges(task, changes))),
  });
}

export async function createTask(
  { sync, userId }: Session,
  fields: TaskFields,
  now: Date,
): Promise<void> {
  const id = generateId();
  await sync.enqueue(
    buildCreate('task', id, fields, { ownerId: userId, createdAt: now.toISOString() }),
  );
  showToast({
    message: `${fields.title}: added.`,
    onUndo: () => sync.enqueue(buildDelete('task', id)),
  });
}

export async function completeTask(sync: SyncEngine, task: Task, now: Date): Promise<void> {
  const changes = buildCompletion(task, now);
  if (!changes) return showToast({ message: `${task.title}: already done.` });
  const nextDue = changes.dueAt ? ` Next up ${formatDayInSentence(changes.dueAt, now)}.` : '';
  await updateWithUndo(sync, task, changes, `done.${nextDue}`);
}

export function reopenTask(sync: SyncEngine, task: Task): Promise<void> {
  return updateWithUndo(sync, task, { doneAt: null }, 'back on the list.');
}

export function skipTask(sync: SyncEngine, task: Task, repeat: Repeat, now: Date): Promise<void> {
  const changes = buildSkip(task, repeat, now);
  return updateWithUndo(
    sync,
    task,
    changes,
    `skipped. Next up ${formatDayInSentence(changes.dueAt, now)}.`,
  );
}

export function snoozeTask(sync: SyncEngine, task: Task, until: Date, now: Date): Promise<void> {
  const message = `snoozed until ${formatMomentInSentence(until, now)}.`;
  return updateWithUndo(sync, task, { snoozedUntil: until.toISOString() }, message);
}

export function deleteTask(sync: SyncEngine, task: Task): Promise<void> {
  return enqueueWithUndo(sync, `${task.title}: deleted.`, buildDelete('task', task.id));
}

import { formatMomentInSentence } from '@/features/tasks/formatTask';
import { buildCreate, buildDelete, buildUpdate, type Edit } from '@/lib/sync/edits';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import { enqueueWithUndo, showToast } from '@/lib/toast';
import { generateId } from '@/utils/generateId';

import { listSortedItems, type Checklist, type ChecklistItem } from './checklist';

export type NewItem = Pick<ChecklistItem, 'text' | 'assigneeId' | 'dueAt'>;

export function buildItemCreate(
  checklist: Pick<Checklist, 'id' | 'scopeId'>,
  { text, assigneeId, dueAt }: NewItem,
  position: number,
  now: Date,
): Edit {
  return buildCreate(
    'checklistItem',
    generateId(),
    { checklistId: checklist.id, text, position, assigneeId, dueAt },
    {
      scopeId: checklist.scopeId,
      snoozedUntil: null,
      done: false,
      doneAt: null,
      createdAt: now.toISOString(),
    },
  );
}

export function appendItems(
  sync: SyncEngine,
  checklist: Checklist,
  texts: string[],
  now: Date,
): Promise<void> {
  const lastItem = listSortedItems(sync.getTable('checklistItem'), checklist.id).at(-1);
  const firstPosition = (lastItem?.position ?? -1) + 1;
  return sync.enqueue(
    ...texts.map((text, index) =>
      buildItemCreate(
        checklist,
        { text, assigneeId: null, dueAt: null },
        firstPosition + index,
        now,
      ),
    ),
  );
}

/** The tick is sent at once, so that other phones stop nudging. Undo sends its inverse. */
export async function setItemDone(
  sync: SyncEngine,
  item: ChecklistItem,
  done: boolean,
): Promise<void> {
  await sync.enqueue(buildUpdate('checklistItem', item.id, { done }));
  showToast({
    message: `${item.text}: ${done ? 'done' : 'back on the list'}.`,
    onUndo: () => sync.enqueue(buildUpdate('checklistItem', item.id, { done: !done })),
  });
}

export async function snoozeItem(
  sync: SyncEngine,
  { id, text, snoozedUntil }: ChecklistItem,
  until: Date,
  now: Date,
): Promise<void> {
  await sync.enqueue(buildUpdate('checklistItem', id, { snoozedUntil: until.toISOString() }));
  showToast({
    message: `${text}: snoozed until ${formatMomentInSentence(until, now)}.`,
    onUndo: () => sync.enqueue(buildUpdate('checklistItem', id, { snoozedUntil })),
  });
}

export function deleteItem(sync: SyncEngine, item: ChecklistItem): Promise<void> {
  return enqueueWithUndo(sync, `${item.text}: deleted.`, buildDelete('checklistItem', item.id));
}

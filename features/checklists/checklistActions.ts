import type { Session } from '@/lib/session/openSession';
import {
  addPreviews,
  buildCreate,
  buildDelete,
  buildUpdate,
  previewPatch,
  previewRemove,
} from '@/lib/sync/edits';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import { enqueueWithUndo } from '@/lib/toast';
import { generateId } from '@/utils/generateId';

import { filterItems, listSortedItems, type Checklist } from './checklist';
import { buildItemCreate, type NewItem } from './itemActions';

export type NewChecklist = Pick<Checklist, 'title'> &
  Partial<Omit<Checklist, 'id' | 'ownerId' | 'createdAt'>>;

/** Returns the new id. The checklist is private unless `values` has a `scopeId`. */
export async function createChecklist(
  { sync, userId }: Session,
  values: NewChecklist,
  items: readonly NewItem[],
  now: Date,
): Promise<string> {
  const id = generateId();
  const fields = {
    scopeId: userId,
    eventId: null,
    holidayKey: null,
    startDate: null,
    endDate: null,
    source: 'manual' as const,
    ...values,
  };
  await sync.enqueue(
    buildCreate('checklist', id, fields, { ownerId: userId, createdAt: now.toISOString() }),
    ...items.map((item, index) => buildItemCreate({ id, ...fields }, item, index, now)),
  );
  return id;
}

/** Creates a private copy without ticks or dates, and returns its id. */
export function copyChecklist(
  session: Session,
  checklist: Checklist,
  title: string,
  now: Date,
): Promise<string> {
  const { sync, userId } = session;
  // An item of a private checklist can name someone who has since left every shared circle.
  const knownIds = new Set([userId, ...sync.getRows('circleMember').map((each) => each.personId)]);
  const items = listSortedItems(sync.getTable('checklistItem'), checklist.id).map(
    ({ text, assigneeId }) => ({
      text,
      assigneeId: assigneeId && knownIds.has(assigneeId) ? assigneeId : null,
      dueAt: null,
    }),
  );
  return createChecklist(session, { title }, items, now);
}

export function moveChecklist(
  sync: SyncEngine,
  checklistId: string,
  scopeId: string,
): Promise<void> {
  const previews = filterItems(sync.getTable('checklistItem'), checklistId).map((item) =>
    previewPatch('checklistItem', item.id, { scopeId }),
  );
  return sync.enqueue(addPreviews(buildUpdate('checklist', checklistId, { scopeId }), previews));
}

export function deleteChecklist(sync: SyncEngine, { id, title }: Checklist): Promise<void> {
  const previews = filterItems(sync.getTable('checklistItem'), id).map((item) =>
    previewRemove('checklistItem', item.id),
  );
  const edit = addPreviews(buildDelete('checklist', id), previews);
  return enqueueWithUndo(sync, `${title}: deleted.`, edit);
}

import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import type { Row, Table } from '@/lib/sync/entities';

import type { Checklist, ChecklistItem } from './checklist';

export interface DueItem {
  item: ChecklistItem;
  checklist: Checklist;
  /** The due date, or the end of a later snooze. */
  dueAt: Date;
}

interface RecipientContext {
  userId: string;
  checklists: Table<'checklist'>;
  members: readonly Row<'circleMember'>[];
}

/** Returns null if `item` is done, is undated, or nudges someone other than the user. */
export function findOwnDueItem(
  item: ChecklistItem,
  { userId, checklists, members }: RecipientContext,
): DueItem | null {
  const dueAt = item.done ? null : getSeriesStart(item);
  const checklist = checklists.get(item.checklistId);
  if (!dueAt || !checklist) return null;
  const { scopeId, ownerId } = checklist;
  return isNudgeRecipient({ scopeId, ownerId, assigneeId: item.assigneeId }, userId, members)
    ? { item, checklist, dueAt }
    : null;
}

export function listOverdueItems(
  items: readonly ChecklistItem[],
  context: RecipientContext,
  now: Date,
): DueItem[] {
  return items
    .flatMap((item) => findOwnDueItem(item, context) ?? [])
    .filter(({ dueAt }) => dueAt <= now);
}

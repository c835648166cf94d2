import { listRows, type Row, type Table } from '@/lib/sync/entities';

export type Checklist = Row<'checklist'>;
export type ChecklistItem = Row<'checklistItem'>;

export const MAX_ITEM_COUNT = 500;
export const MAX_TEXT_LENGTH = 120;
export const DEFAULT_DUE_CLOCK_TIME = '09:00';

export interface Progress {
  doneCount: number;
  itemCount: number;
  /** The open items that are assigned to the user. */
  assignedCount: number;
}

export const EMPTY_PROGRESS: Progress = { doneCount: 0, itemCount: 0, assignedCount: 0 };

export function filterItems(table: Table<'checklistItem'>, checklistId: string): ChecklistItem[] {
  return listRows(table).filter((item) => item.checklistId === checklistId);
}

/** Two phones can give items the same position, so the id breaks ties alike on both. */
export function listSortedItems(
  table: Table<'checklistItem'>,
  checklistId: string,
): ChecklistItem[] {
  return filterItems(table, checklistId).sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

/** Keyed by checklist id. A checklist without items has no entry. */
export function countProgress(
  items: readonly ChecklistItem[],
  userId: string,
): Map<string, Progress> {
  const progressById = new Map<string, Progress>();
  for (const item of items) {
    const progress = progressById.get(item.checklistId) ?? { ...EMPTY_PROGRESS };
    progress.itemCount += 1;
    if (item.done) progress.doneCount += 1;
    else if (item.assigneeId === userId) progress.assignedCount += 1;
    progressById.set(item.checklistId, progress);
  }
  return progressById;
}

export function isComplete({ doneCount, itemCount }: Progress): boolean {
  return itemCount > 0 && doneCount === itemCount;
}

/** Upcoming checklists come first, soonest first. The rest follow, newest first. */
export function sortChecklists(checklists: readonly Checklist[], today: string): Checklist[] {
  const getUpcomingTime = ({ startDate, endDate }: Checklist): number =>
    startDate && (endDate ?? startDate) >= today ? Date.parse(startDate) : Number.MAX_SAFE_INTEGER;
  return [...checklists].sort(
    (first, second) =>
      getUpcomingTime(first) - getUpcomingTime(second) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

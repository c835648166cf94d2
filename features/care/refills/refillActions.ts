import { formatMomentInSentence } from '@/features/tasks/formatTask';
import { buildDelete, buildUpdate } from '@/lib/sync/edits';
import type { MutationValues } from '@/lib/sync/entities';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import { enqueueWithUndo, showToast } from '@/lib/toast';
import { formatIsoDate, formatMonthDay } from '@/utils/formatDate';

import { getRefillDate, type Refill } from './refill';

type RefillChanges = MutationValues<'medicationRefill', 'update'>;

/** Sends `changes` at once. Undo sends the previous values of the same fields. */
async function updateWithUndo(
  sync: SyncEngine,
  refill: Refill,
  changes: RefillChanges,
  message: string,
): Promise<void> {
  const previousValues = Object.fromEntries(
    Object.entries(refill).filter(([field]) => field in changes),
  );
  await sync.enqueue(buildUpdate('medicationRefill', refill.id, changes));
  showToast({
    message,
    onUndo: () => sync.enqueue(buildUpdate('medicationRefill', refill.id, previousValues)),
  });
}

export function markOrdered(sync: SyncEngine, refill: Refill, now: Date): Promise<void> {
  const changes = { orderedAt: formatIsoDate(now), snoozedUntil: null };
  return updateWithUndo(sync, refill, changes, `${refill.name} is ordered.`);
}

export function clearOrder(sync: SyncEngine, refill: Refill): Promise<void> {
  return updateWithUndo(sync, refill, { orderedAt: null }, `${refill.name} is still to order.`);
}

export function markPickedUp(sync: SyncEngine, refill: Refill, now: Date): Promise<void> {
  const changes = { lastFilledAt: formatIsoDate(now), orderedAt: null, snoozedUntil: null };
  const nextDate = formatMonthDay(getRefillDate({ ...refill, ...changes }), now);
  return updateWithUndo(sync, refill, changes, `Picked up. Next refill ${nextDate}.`);
}

export function snoozeRefill(
  sync: SyncEngine,
  refill: Refill,
  until: Date,
  now: Date,
): Promise<void> {
  const changes = { snoozedUntil: until.toISOString() };
  return updateWithUndo(
    sync,
    refill,
    changes,
    `Snoozed until ${formatMomentInSentence(until, now)}.`,
  );
}

export function assignRefill(
  sync: SyncEngine,
  refill: Refill,
  assigneeId: string | null,
): Promise<void> {
  return sync.enqueue(buildUpdate('medicationRefill', refill.id, { assigneeId }));
}

export function deleteRefill(sync: SyncEngine, refill: Refill): Promise<void> {
  return enqueueWithUndo(
    sync,
    `${refill.name} was deleted.`,
    buildDelete('medicationRefill', refill.id),
  );
}

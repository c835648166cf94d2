import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { AccountStorage } from '@/lib/session/AccountStorage';
import type { Clock } from '@/services/clock/Clock';
import type { LocalNudge, PushService } from '@/services/push/PushService';

import { getDeliveryKey, type Candidate, type NudgePreferences } from './candidates';
import { planNotifications, type PlannedNotification } from './planNotifications';

const DELIVERY_LOG_KEY = 'nudges/deliveryLog';
const LOG_RETENTION_MS = 7 * millisecondsInDay;
/** A notification that is still pending this long after its time was delayed or lost by Android. */
const DELIVERY_TIMEOUT_MS = millisecondsInMinute;

/** A notification that was handed to the system. It counts as shown from `showMs` on. */
interface LogEntry {
  notificationId: string;
  showMs: number;
  deliveryKeys: string[];
  targetIds: string[];
  isDismissed: boolean;
}

interface DeliveryServices {
  clock: Clock;
  push: PushService;
  storage: Pick<AccountStorage, 'getItem' | 'setItem'>;
}

function createLogEntry({ notification, candidates }: PlannedNotification): LogEntry {
  return {
    notificationId: notification.id,
    showMs: Date.parse(notification.fireAt),
    deliveryKeys: candidates.map(getDeliveryKey),
    targetIds: candidates.map((candidate) => candidate.targetId),
    isDismissed: false,
  };
}

function isSameNotification(first: LocalNudge, second: LocalNudge | undefined): boolean {
  const fields = ['fireAt', 'title', 'body', 'category'] as const;
  return fields.every((field) => first[field] === second?.[field]);
}

/** Returns the shown entries whose targets were all completed, snoozed, advanced or deleted. */
function listObsoleteEntries(shown: LogEntry[], candidates: readonly Candidate[]): LogEntry[] {
  const currentKeys = new Set(candidates.map(getDeliveryKey));
  // The server omits a first attempt that a phone showed offline, but continues its series.
  const continuedIds = new Set(candidates.map((candidate) => candidate.targetId));
  for (const { attempt, targetId } of candidates) if (attempt <= 1) continuedIds.delete(targetId);

  return shown.filter(
    (entry) =>
      !entry.isDismissed &&
      !entry.deliveryKeys.some((key) => currentKeys.has(key)) &&
      !entry.targetIds.some((targetId) => continuedIds.has(targetId)),
  );
}

/**
 * Makes the system's notifications match `candidates`. Calls must not overlap. `rescheduleAll` also
 * schedules the notifications that are listed as pending, whose alarms Android may have dropped.
 */
export async function updateNotifications(
  { clock, push, storage }: DeliveryServices,
  candidates: readonly Candidate[],
  preferences: NudgePreferences,
  { rescheduleAll }: { rescheduleAll: boolean },
): Promise<void> {
  const storedLog = (await storage.getItem(DELIVERY_LOG_KEY)) ?? '[]';
  const pendingById = new Map((await push.listScheduled()).map((each) => [each.id, each]));
  const now = clock.getNow();

  const shown = (JSON.parse(storedLog) as LogEntry[]).filter(({ notificationId, showMs }) => {
    const ageMs = now.getTime() - showMs;
    return (
      ageMs >= 0 &&
      ageMs < (pendingById.has(notificationId) ? DELIVERY_TIMEOUT_MS : LOG_RETENTION_MS)
    );
  });
  const deliveredKeys = new Set(shown.flatMap((entry) => entry.deliveryKeys));
  const { scheduled, immediate } = planNotifications(candidates, deliveredKeys, preferences, now);

  for (const entry of listObsoleteEntries(shown, candidates)) {
    await push.cancel(entry.notificationId);
    entry.isDismissed = true;
  }
  const retainedIds = new Set([
    ...shown.map((entry) => entry.notificationId),
    ...scheduled.map(({ notification }) => notification.id),
  ]);
  for (const id of pendingById.keys()) if (!retainedIds.has(id)) await push.cancel(id);

  for (const { notification } of scheduled) {
    if (!rescheduleAll && isSameNotification(notification, pendingById.get(notification.id)))
      continue;
    // The time can pass during this loop, and `schedule` ignores a past one.
    if (new Date(notification.fireAt) > clock.getNow()) await push.schedule(notification);
    else if (!pendingById.has(notification.id)) await push.present(notification);
  }
  if (immediate) await push.present(immediate.notification);

  const handedOver = immediate ? [immediate, ...scheduled] : scheduled;
  const log = JSON.stringify([...shown, ...handedOver.map(createLogEntry)]);
  if (log !== storedLog) await storage.setItem(DELIVERY_LOG_KEY, log);
}

import { router } from 'expo-router';

import type { Session } from '@/lib/session/openSession';
import type { NudgeResponse } from '@/services/push/PushService';

import type { NudgeTarget } from '../NudgeTarget';

const LAST_RESPONSE_KEY = 'nudges/lastResponse';

/** Opens the nudge's target and runs its action. A summary or a deleted target opens Today. */
export async function handleNudgeResponse(
  { action, nudge }: NudgeResponse,
  targets: readonly NudgeTarget[],
  session: Session,
  now: Date,
): Promise<void> {
  // Android can report the same response again in a later process.
  const responseKey = `${nudge.id}/${nudge.fireAt}/${action}`;
  if ((await session.storage.getItem(LAST_RESPONSE_KEY)) === responseKey) return;

  const target = targets.find(({ type }) => type === nudge.data.targetType);
  const row = target && session.sync.getTable(target.entity).get(nudge.data.targetId ?? '');
  if (target && row) {
    router.navigate(target.getHref(row));
    if (action !== 'open') await target.handleAction(action, row, { session, now, nudge });
  } else {
    router.dismissTo('/');
  }
  await session.storage.setItem(LAST_RESPONSE_KEY, responseKey);
}

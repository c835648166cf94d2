import type { Session } from '@/lib/session/openSession';
import type { Preview } from '@/lib/sync/edits';

import type { NudgeTarget, PendingTarget } from '../NudgeTarget';

function outdatesPlan(preview: Preview, { entity, planFields }: NudgeTarget): boolean {
  if (preview.entity !== entity) return false;
  return preview.type !== 'patch' || planFields.some((field) => field in preview.values);
}

/** Returns the targets whose server-planned nudges a queued edit has outdated. */
export function listPendingTargets(
  session: Session,
  targets: readonly NudgeTarget[],
): PendingTarget[] {
  const previews = session.sync.status.getState().pendingEntries.flatMap((entry) => entry.previews);
  return targets.flatMap((target) => {
    const rowIds = previews.filter((each) => outdatesPlan(each, target)).map((each) => each.rowId);
    return [...new Set(rowIds)].map((id) => {
      const row = session.sync.getTable(target.entity).get(id);
      return { type: target.type, id, localNudge: row ? target.getLocalNudge(row, session) : null };
    });
  });
}

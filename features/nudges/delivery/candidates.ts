import type { Row } from '@/lib/sync/entities';
import type { NudgeCategory } from '@/services/push/PushService';

import type { PendingTarget, TargetType } from '../NudgeTarget';
import { postponeInstant, type QuietHours } from '../quietHours';
import { DUE_SENTENCES, type Tone } from '../wording';

export type ServerNudge = Row<'nudge'>;

export interface NudgePreferences extends QuietHours {
  tone: Tone;
}

/** A nudge that the phone may show, before quiet hours, summaries and the limit are applied. */
export interface Candidate {
  id: string;
  targetType: TargetType;
  targetId: string;
  kind: string;
  attempt: number;
  fireAt: Date;
  expiresAt: Date | null;
  /** Whether to present it late if it was never scheduled. */
  canCatchUp: boolean;
  title: string;
  body: string;
  category: NudgeCategory;
}

export const DUE_KIND = 'due';
export const NOTICE_ATTEMPT = 0;

/** A local nudge and the server's attempt at the same instant share a key, and show once. */
export function getDeliveryKey({ id, attempt, targetId, fireAt }: Candidate): string {
  return attempt === NOTICE_ATTEMPT ? id : `${targetId}@${fireAt.getTime()}`;
}

/** Returns the server's plan, with the series of each pending target replaced by its local nudge. */
export function listCandidates(
  serverNudges: readonly ServerNudge[],
  pendingTargets: readonly PendingTarget[],
  preferences: NudgePreferences,
): Candidate[] {
  const pendingIds = new Set(pendingTargets.map((target) => target.id));
  const serverCandidates = serverNudges
    .filter((nudge) => !pendingIds.has(nudge.targetId))
    .map((nudge): Candidate => ({
      id: nudge.id,
      targetType: nudge.targetType,
      targetId: nudge.targetId,
      kind: nudge.kind,
      attempt: nudge.attempt,
      fireAt: new Date(nudge.fireAt),
      expiresAt: nudge.expiresAt === null ? null : new Date(nudge.expiresAt),
      canCatchUp: true,
      title: nudge.title,
      body: nudge.body,
      category: nudge.actions,
    }));
  const localCandidates = pendingTargets.flatMap(({ type, id, localNudge }): Candidate[] => {
    if (!localNudge) return [];
    return [
      {
        id: `local/${id}/${localNudge.dueAt.getTime()}`,
        targetType: type,
        targetId: id,
        kind: DUE_KIND,
        attempt: 1,
        fireAt: postponeInstant(localNudge.dueAt, preferences),
        expiresAt: null,
        canCatchUp: false,
        title: localNudge.title,
        body: localNudge.body ?? DUE_SENTENCES[preferences.tone],
        category: localNudge.category ?? 'done_or_snooze',
      },
    ];
  });
  return [...serverCandidates, ...localCandidates];
}

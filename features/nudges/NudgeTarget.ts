import type { Href } from 'expo-router';

import type { Schemas } from '@/lib/api/types';
import type { Session } from '@/lib/session/openSession';
import type { EntityName, Row } from '@/lib/sync/entities';
import type { LocalNudge, NudgeAction, NudgeCategory } from '@/services/push/PushService';

export type TargetType = Schemas['TargetType'];

/** The one nudge that the phone schedules for a target until the server's plan arrives. */
interface LocalDueNudge {
  /** Quiet hours are applied afterwards. */
  dueAt: Date;
  title: string;
  /** Defaults to the first attempt's sentence in the user's tone. */
  body?: string;
  /** Defaults to `done_or_snooze`. */
  category?: NudgeCategory;
}

interface ActionContext {
  session: Session;
  now: Date;
  nudge: LocalNudge;
}

/** What a feature tells nudge delivery about one type of target. */
export interface NudgeTarget<E extends EntityName = EntityName> {
  type: TargetType;
  /** The table whose row ids are the nudges' `targetId`. */
  entity: E;
  /**
   * A queued patch of one of these fields, like a queued insert or removal, outdates the server's
   * nudges for that row.
   */
  planFields: readonly string[];
  /** Called for an outdated row. Returns null if it is done, undated or someone else's. */
  getLocalNudge(row: Row<E>, session: Session): LocalDueNudge | null;
  /** The screen that every tap and button opens. */
  getHref(row: Row<E>): Href;
  /** Runs once per press. The row can have changed since the notification was shown. */
  handleAction(
    action: Exclude<NudgeAction, 'open'>,
    row: Row<E>,
    context: ActionContext,
  ): Promise<void>;
}

/** A target that the outbox has changed. */
export interface PendingTarget {
  type: TargetType;
  id: string;
  localNudge: LocalDueNudge | null;
}

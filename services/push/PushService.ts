import type { PermissionStatus } from '@/services/permissions';

/** iOS silently discards pending notifications beyond 64, so callers schedule only the earliest. */
export const MAX_SCHEDULED_NUDGES = 60;

/** Selects the notification's buttons: none, Done and Snooze, or I'll drive. */
export type NudgeCategory = 'none' | 'done_or_snooze' | 'drive';

/** `open` is a tap on the notification itself. Every action opens the app. */
export type NudgeAction = 'open' | 'done' | 'snooze' | 'drive';

export interface LocalNudge {
  id: string;
  /** UTC ISO 8601 instant. */
  fireAt: string;
  title: string;
  body: string;
  category: NudgeCategory;
  data: Record<string, string>;
}

export interface NudgeResponse {
  action: NudgeAction;
  nudge: LocalNudge;
}

export interface PushService {
  /** Shows the system prompt if it can still be shown, and returns the resulting status. */
  register(): Promise<PermissionStatus>;
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /**
   * True on Android 12 and later, where nudges can be an hour late until the user allows exact
   * alarms. The current value of that setting cannot be read.
   */
  readonly hasExactAlarmSetting: boolean;
  /** Resolves when the user returns. Only nudges scheduled afterwards become exact. */
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a pending nudge with the same `id`. If `fireAt` is not in the future, only cancels it. */
  schedule(nudge: LocalNudge): Promise<void>;
  /** Cancels the pending nudge and dismisses the delivered one. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /** Returns the pending nudges exactly as they were passed to `schedule`, in no defined order. */
  listScheduled(): Promise<LocalNudge[]>;
  /** Displays `nudge` immediately, regardless of `fireAt`. */
  present(nudge: LocalNudge): Promise<void>;
  /** Removes pending nudges, delivered nudges and any unread response. */
  clearAll(): Promise<void>;
  /**
   * Reports each tap or action once, including one that occurred while nothing was subscribed, such
   * as the one that launched the app. Android can repeat a response in a later process, so handlers
   * must be idempotent. Supports one subscriber. Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NudgeResponse) => void): () => void;
}

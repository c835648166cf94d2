import {
  DEFAULT_ACTION_IDENTIFIER,
  type NotificationContentInput,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';

import type { LocalNudge, NudgeAction, NudgeCategory, NudgeResponse } from './PushService';

interface NudgeButton {
  identifier: NudgeAction;
  buttonTitle: string;
}

export const BUTTONS_BY_CATEGORY: Record<Exclude<NudgeCategory, 'none'>, NudgeButton[]> = {
  done_or_snooze: [
    { identifier: 'done', buttonTitle: 'Done' },
    { identifier: 'snooze', buttonTitle: 'Snooze' },
  ],
  drive: [{ identifier: 'drive', buttonTitle: "I'll drive" }],
};

const ACTION_BY_IDENTIFIER = new Map<string, NudgeAction>([
  [DEFAULT_ACTION_IDENTIFIER, 'open'],
  ['done', 'done'],
  ['snooze', 'snooze'],
  ['drive', 'drive'],
]);

/** `data` holds the whole nudge, because iOS reports a date trigger as an interval with no origin. */
export function createNotificationContent(nudge: LocalNudge): NotificationContentInput {
  return {
    title: nudge.title,
    body: nudge.body,
    sound: true,
    data: { nudge: JSON.stringify(nudge) },
    ...(nudge.category !== 'none' && { categoryIdentifier: nudge.category }),
  };
}

export function parseNudge(request: NotificationRequest): LocalNudge | null {
  const json = request.content.data?.nudge;
  return typeof json === 'string' ? (JSON.parse(json) as LocalNudge) : null;
}

export function parseNudgeResponse(response: NotificationResponse): NudgeResponse | null {
  const action = ACTION_BY_IDENTIFIER.get(response.actionIdentifier);
  const nudge = parseNudge(response.notification.request);
  return action && nudge ? { action, nudge } : null;
}

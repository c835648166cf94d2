import { millisecondsInDay } from 'date-fns/constants';

import { MAX_SCHEDULED_NUDGES, type LocalNudge } from '@/services/push/PushService';

import { postponeInstant } from '../quietHours';
import { formatSummaryTitle, type Tone } from '../wording';
import {
  DUE_KIND,
  getDeliveryKey,
  NOTICE_ATTEMPT,
  type Candidate,
  type NudgePreferences,
} from './candidates';

const CATCH_UP_WINDOW_MS = millisecondsInDay;
const MAX_SUMMARY_LINES = 5;

/** One notification, and the candidates that it stands for. */
export interface PlannedNotification {
  notification: LocalNudge;
  candidates: Candidate[];
}

interface NotificationPlan {
  /** The earliest `MAX_SCHEDULED_NUDGES` future notifications. */
  scheduled: PlannedNotification[];
  /** What fell due recently and was never scheduled. Null during quiet hours. */
  immediate: PlannedNotification | null;
}

/** Attempts of one series share this key. Each notice has its own. */
function getSeriesKey({ id, attempt, targetId, kind }: Candidate): string {
  return attempt === NOTICE_ATTEMPT ? id : `${targetId}/${kind}`;
}

function formatSummaryBody(candidates: readonly Candidate[]): string {
  const lines = candidates
    .slice(0, MAX_SUMMARY_LINES)
    .map(({ kind, title, body }) => (kind === DUE_KIND ? title : `${title}: ${body}`));
  const omittedCount = candidates.length - lines.length;
  return [...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n');
}

function buildNotification(candidates: Candidate[], showMs: number, tone: Tone): LocalNudge {
  const fireAt = new Date(showMs).toISOString();
  const [first, ...others] = new Map(candidates.map((each) => [getSeriesKey(each), each])).values();
  if (first && others.length === 0) {
    const { id, title, body, category, targetType, targetId, kind } = first;
    return { id, fireAt, title, body, category, data: { targetType, targetId, kind } };
  }
  const summarized = first ? [first, ...others] : [];
  return {
    id: `summary/${showMs}`,
    fireAt,
    title: formatSummaryTitle(summarized.length, tone),
    body: formatSummaryBody(summarized),
    category: 'none',
    data: {},
  };
}

/** `deliveredKeys` holds the delivery key of every candidate that the phone has already shown. */
export function planNotifications(
  candidates: readonly Candidate[],
  deliveredKeys: ReadonlySet<string>,
  preferences: NudgePreferences,
  now: Date,
): NotificationPlan {
  const sorted = [...candidates].sort(
    (a, b) => a.fireAt.getTime() - b.fireAt.getTime() || (a.id < b.id ? -1 : 1),
  );
  const latestDueBySeries = new Map(
    sorted.filter(({ fireAt }) => fireAt <= now).map((each) => [getSeriesKey(each), each]),
  );
  const catchUpAt = postponeInstant(now, preferences);

  function findShowTime(candidate: Candidate): Date | null {
    if (deliveredKeys.has(getDeliveryKey(candidate))) return null;
    // The server applied quiet hours, but they or the phone's zone may have changed since.
    const showAt = postponeInstant(candidate.fireAt, preferences);
    if (showAt > now) return showAt;
    const isRecent = catchUpAt.getTime() - candidate.fireAt.getTime() <= CATCH_UP_WINDOW_MS;
    const isLatest = latestDueBySeries.get(getSeriesKey(candidate)) === candidate;
    return candidate.canCatchUp && isRecent && isLatest ? catchUpAt : null;
  }

  const candidatesByShowMs = new Map<number, Candidate[]>();
  for (const candidate of sorted) {
    const showAt = findShowTime(candidate);
    if (!showAt || (candidate.expiresAt && candidate.expiresAt <= showAt)) continue;
    const group = candidatesByShowMs.get(showAt.getTime());
    if (group) group.push(candidate);
    else candidatesByShowMs.set(showAt.getTime(), [candidate]);
  }

  function planGroup([showMs, group]: [number, Candidate[]]): PlannedNotification {
    return { notification: buildNotification(group, showMs, preferences.tone), candidates: group };
  }

  const groups = [...candidatesByShowMs].sort(([firstMs], [secondMs]) => firstMs - secondMs);
  const immediateGroup = groups.find(([showMs]) => showMs === now.getTime());
  return {
    scheduled: groups
      .filter((group) => group !== immediateGroup)
      .slice(0, MAX_SCHEDULED_NUDGES)
      .map(planGroup),
    immediate: immediateGroup ? planGroup(immediateGroup) : null,
  };
}

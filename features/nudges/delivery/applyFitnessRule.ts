import { isSameDay } from 'date-fns';

import { setClockTime } from '../quietHours';
import { FITNESS_SENTENCES, type Tone } from '../wording';
import type { Candidate } from './candidates';

export const STEP_GOAL = 4000;
export const FITNESS_CLOCK_TIME = '17:00';

export interface FitnessTarget {
  id: string;
  /** The creation or the end of a snooze. A check at 17:00 cannot precede it. */
  notBefore: Date;
}

export type StepStatus = 'unknown' | 'below_goal' | 'goal_reached';

/**
 * Replaces each day's attempts for a fitness target with one at 17:00, and drops today's once the
 * step goal is reached. With unknown steps the attempts keep their times.
 */
export function applyFitnessRule(
  candidates: readonly Candidate[],
  targets: readonly FitnessTarget[],
  { stepStatus, tone, now }: { stepStatus: StepStatus; tone: Tone; now: Date },
): Candidate[] {
  const targetsById = new Map(targets.map((target) => [target.id, target]));
  const replacedDayKeys = new Set<string>();

  function replaceCandidate(candidate: Candidate): Candidate[] {
    const target = targetsById.get(candidate.targetId);
    if (!target) return [candidate];
    // An attempt that was never scheduled may have been replaced, so it is not presented late.
    if (stepStatus === 'unknown') return [{ ...candidate, canCatchUp: false }];
    if (stepStatus === 'goal_reached' && isSameDay(candidate.fireAt, now)) return [];

    const checkAt = setClockTime(candidate.fireAt, FITNESS_CLOCK_TIME);
    const dayKey = `${target.id}/${checkAt.getTime()}`;
    if (replacedDayKeys.has(dayKey)) return [];
    replacedDayKeys.add(dayKey);
    const fireAt = checkAt < target.notBefore ? candidate.fireAt : checkAt;
    const id = `fitness/${target.id}/${fireAt.getTime()}`;
    return [{ ...candidate, id, fireAt, canCatchUp: false, body: FITNESS_SENTENCES[tone] }];
  }

  return [...candidates]
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .flatMap(replaceCandidate);
}

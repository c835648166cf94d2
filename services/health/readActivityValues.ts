import { addDays, startOfDay } from 'date-fns';

import type { DailyActivity } from './HealthService';

/** Returns the total from `start` until `end`, or `null` if the store has no data. */
type TotalReader = (start: Date, end: Date) => Promise<number | null>;

/**
 * Each reader fails on its own: a store rejects a read while the phone is locked, in the
 * background, or without the permission for that data type.
 */
export async function readActivityValues(
  day: Date,
  readSteps: TotalReader,
  readWorkoutSeconds: TotalReader,
): Promise<DailyActivity> {
  const start = startOfDay(day);
  const end = startOfDay(addDays(day, 1));
  const [steps, workoutSeconds] = await Promise.all([
    readSteps(start, end).catch(() => null),
    readWorkoutSeconds(start, end).catch(() => null),
  ]);
  return {
    steps: steps === null ? null : Math.round(steps),
    workoutMinutes: workoutSeconds === null ? null : Math.round(workoutSeconds / 60),
  };
}

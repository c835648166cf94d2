import type { AccountStorage } from '@/lib/session/AccountStorage';
import type { HealthService } from '@/services/health/HealthService';
import { formatIsoDate } from '@/utils/formatDate';

import { STEP_GOAL, type StepStatus } from '../delivery/applyFitnessRule';

const LAST_READ_KEY = 'health/lastRead';

/** A locked phone refuses reads, so the day's last successful read then stands. */
export async function readStepStatus(
  health: HealthService,
  storage: Pick<AccountStorage, 'getItem' | 'setItem'>,
  now: Date,
): Promise<StepStatus> {
  const today = formatIsoDate(now);
  const { steps } = await health.readDailyActivity(now);
  if (steps === null) {
    const lastRead: { day: string; status: StepStatus } | null = JSON.parse(
      (await storage.getItem(LAST_READ_KEY)) ?? 'null',
    );
    return lastRead?.day === today ? lastRead.status : 'unknown';
  }
  const status = steps >= STEP_GOAL ? 'goal_reached' : 'below_goal';
  await storage.setItem(LAST_READ_KEY, JSON.stringify({ day: today, status }));
  return status;
}

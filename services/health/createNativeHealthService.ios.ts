import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { UNKNOWN_ACTIVITY, type HealthService } from './HealthService';
import { readActivityValues } from './readActivityValues';

const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const READ_ACCESS = { toRead: [STEP_COUNT_TYPE, 'HKWorkoutTypeIdentifier'] } as const;

/** `strictStartDate` attributes a sample that spans midnight to one day only. */
function createDateFilter(startDate: Date, endDate: Date) {
  return { date: { startDate, endDate, strictStartDate: true } };
}

async function readSteps(start: Date, end: Date): Promise<number | null> {
  const statistics = await queryStatisticsForQuantity(STEP_COUNT_TYPE, ['cumulativeSum'], {
    filter: createDateFilter(start, end),
    unit: 'count',
  });
  return statistics.sumQuantity?.quantity ?? null;
}

async function readWorkoutSeconds(start: Date, end: Date): Promise<number | null> {
  // A `limit` of 0 returns every sample.
  const workouts = await queryWorkoutSamples({ limit: 0, filter: createDateFilter(start, end) });
  if (workouts.length === 0) return null;
  return workouts.reduce((seconds, workout) => seconds + workout.duration.quantity, 0);
}

async function hasAnsweredPrompt(): Promise<boolean> {
  if (!isHealthDataAvailable()) return false;
  const status = await getRequestStatusForAuthorization(READ_ACCESS).catch(() => null);
  return status === AuthorizationRequestStatus.unnecessary;
}

export function createNativeHealthService(): HealthService {
  return {
    isAvailable: async () => isHealthDataAvailable(),

    async requestPermission() {
      if (!isHealthDataAvailable()) return 'denied';
      return (await requestAuthorization(READ_ACCESS)) ? 'granted' : 'denied';
    },

    async readDailyActivity(day) {
      // The library can crash on a query for a type whose authorization was never requested.
      if (!(await hasAnsweredPrompt())) return UNKNOWN_ACTIVITY;
      return readActivityValues(day, readSteps, readWorkoutSeconds);
    },
  };
}

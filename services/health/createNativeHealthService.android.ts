import {
  aggregateRecord,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { UNKNOWN_ACTIVITY, type HealthService } from './HealthService';
import { readActivityValues } from './readActivityValues';

function createTimeRangeFilter(start: Date, end: Date) {
  return {
    operator: 'between',
    startTime: start.toISOString(),
    endTime: end.toISOString(),
  } as const;
}

// Both aggregates are 0 when nothing was recorded; only `dataOrigins` distinguishes that case.
async function readSteps(start: Date, end: Date): Promise<number | null> {
  const result = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: createTimeRangeFilter(start, end),
  });
  return result.dataOrigins.length > 0 ? result.COUNT_TOTAL : null;
}

async function readWorkoutSeconds(start: Date, end: Date): Promise<number | null> {
  const result = await aggregateRecord({
    recordType: 'ExerciseSession',
    timeRangeFilter: createTimeRangeFilter(start, end),
  });
  return result.dataOrigins.length > 0 ? result.EXERCISE_DURATION_TOTAL.inSeconds : null;
}

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function initializeClient(): Promise<boolean> {
  return (await isAvailable()) && initialize();
}

export function createNativeHealthService(): HealthService {
  return {
    isAvailable,

    async requestPermission() {
      if (!(await initializeClient())) return 'denied';
      const granted = await requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'ExerciseSession' },
      ]);
      // Fitness nudges depend on steps only.
      return granted.some(({ recordType }) => recordType === 'Steps') ? 'granted' : 'denied';
    },

    async readDailyActivity(day) {
      if (!(await initializeClient().catch(() => false))) return UNKNOWN_ACTIVITY;
      return readActivityValues(day, readSteps, readWorkoutSeconds);
    },
  };
}

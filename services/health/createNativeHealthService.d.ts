import type { HealthService } from './HealthService';

/** Implemented on HealthKit in the `.ios.ts` file and on Health Connect in the `.android.ts` file. */
export function createNativeHealthService(): HealthService;

import type { PermissionStatus } from '@/services/permissions';

/** `null` means unknown: permission is missing, the phone is locked, or nothing was recorded. */
export interface DailyActivity {
  steps: number | null;
  workoutMinutes: number | null;
}

export const UNKNOWN_ACTIVITY: DailyActivity = { steps: null, workoutMinutes: null };

export interface HealthService {
  /** False if the phone has no usable health store. */
  isAvailable(): Promise<boolean>;
  /**
   * Returns `denied` if the store is unavailable. HealthKit hides a denial of read access, so on iOS
   * the result is `granted` once the user has answered, and a denial appears as unknown activity.
   */
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the local calendar day that contains `day`. Never prompts and never rejects. */
  readDailyActivity(day: Date): Promise<DailyActivity>;
}

import type { StateStorage } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';

import {
  UNKNOWN_ACTIVITY,
  type DailyActivity,
  type HealthService,
} from '@/services/health/HealthService';

import { createPersistedStore } from './createPersistedStore';
import {
  INITIAL_PERMISSION_STATE,
  requestFakePermission,
  type FakePermissionState,
} from './fakePermission';

/** `steps` and `workoutMinutes` are returned for every day. */
export interface FakeHealthState extends FakePermissionState, DailyActivity {
  isAvailable: boolean;
}

export interface FakeHealthService extends HealthService {
  store: StoreApi<FakeHealthState>;
}

export function createFakeHealthService(storage: StateStorage): FakeHealthService {
  const store = createPersistedStore<FakeHealthState>('health', storage, {
    ...INITIAL_PERMISSION_STATE,
    isAvailable: true,
    steps: 2350,
    workoutMinutes: 12,
  });

  return {
    store,
    isAvailable: async () => store.getState().isAvailable,
    requestPermission: async () =>
      store.getState().isAvailable ? requestFakePermission(store) : 'denied',
    async readDailyActivity() {
      const { isAvailable, permission, steps, workoutMinutes } = store.getState();
      return isAvailable && permission === 'granted' ? { steps, workoutMinutes } : UNKNOWN_ACTIVITY;
    },
  };
}

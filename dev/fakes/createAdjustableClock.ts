import type { StateStorage } from 'zustand/middleware';

import type { Clock } from '@/services/clock/Clock';

import { createPersistedStore } from './createPersistedStore';

const TICK_INTERVAL_MS = 10_000;

export interface AdjustableClock extends Clock {
  /** The clock keeps ticking from `instant`. */
  setNow(instant: Date): void;
}

export function createAdjustableClock(storage: StateStorage): AdjustableClock {
  const store = createPersistedStore('clock', storage, { offsetMs: 0 });
  return {
    getNow: () => new Date(Date.now() + store.getState().offsetMs),
    setNow: (instant) => store.setState({ offsetMs: instant.getTime() - Date.now() }),
    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      const unsubscribe = store.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}

import { AppState } from 'react-native';

import type { Clock } from './Clock';

const TICK_INTERVAL_MS = 30_000;

export function createSystemClock(): Clock {
  return {
    getNow: () => new Date(),
    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      // Timers are suspended in the background, possibly past midnight.
      const subscription = AppState.addEventListener('change', listener);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
  };
}

import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host on iOS. Failed syncs already reveal unreachability.
  configure({ reachabilityShouldRun: () => false });

  const store = createStore(() => true);
  addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  // iOS reports no change that happens while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refresh();
  });
  return { isConnected: store.getState, subscribe: store.subscribe };
}

import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from './NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google host on iOS. Failed syncs already reveal unreachability.
  configure({ reachabilityShouldRun: () => false });

  const store = createStore(() => true);
  addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isConnected: store.getState, subscribe: store.subscribe };
}

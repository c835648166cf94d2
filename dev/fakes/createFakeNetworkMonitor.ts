import type { StateStorage } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

import { createPersistedStore } from './createPersistedStore';

export interface FakeNetworkMonitor extends NetworkMonitor {
  store: StoreApi<{ isConnected: boolean }>;
}

export function createFakeNetworkMonitor(storage: StateStorage): FakeNetworkMonitor {
  const store = createPersistedStore('network', storage, { isConnected: true });
  return { store, isConnected: () => store.getState().isConnected, subscribe: store.subscribe };
}

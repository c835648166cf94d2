import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemSettings } from '@/services/systemSettings/SystemSettings';

export interface FakeSystemSettings extends SystemSettings {
  store: StoreApi<{ openCount: number }>;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const store = createStore(() => ({ openCount: 0 }));
  return {
    store,
    openAppSettings: async () => store.setState(({ openCount }) => ({ openCount: openCount + 1 })),
  };
}

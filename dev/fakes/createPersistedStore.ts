import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `storage` must be synchronous, so that the store is hydrated on return. */
export function createPersistedStore<State extends object>(
  name: string,
  storage: StateStorage,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `porchlight-dev.${name}`,
      storage: createJSONStorage(() => storage),
    }),
  );
}

import type { PermissionStatus } from '@/services/permissions';

export interface FakePermissionState {
  permission: PermissionStatus;
  /** The simulated answer to the system prompt, which appears only while `undetermined`. */
  promptResult: 'granted' | 'denied';
}

interface FakePermissionStore {
  getState(): FakePermissionState;
  setState(state: Pick<FakePermissionState, 'permission'>): void;
}

export const INITIAL_PERMISSION_STATE: FakePermissionState = {
  permission: 'undetermined',
  promptResult: 'granted',
};

export function requestFakePermission(store: FakePermissionStore): PermissionStatus {
  const { permission, promptResult } = store.getState();
  if (permission === 'undetermined') store.setState({ permission: promptResult });
  return store.getState().permission;
}

import type { StateStorage } from 'zustand/middleware';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/services/clock/Clock';
import type {
  LocalNudge,
  NudgeAction,
  NudgeResponse,
  PushService,
} from '@/services/push/PushService';

import { createPersistedStore } from './createPersistedStore';
import {
  INITIAL_PERMISSION_STATE,
  requestFakePermission,
  type FakePermissionState,
} from './fakePermission';

export interface DeliveredNudge extends LocalNudge {
  deliveredAt: string;
  /** True once the notification has been answered or cancelled. */
  isDismissed: boolean;
}

export interface FakePushState extends FakePermissionState {
  /** Sorted by `fireAt`. */
  scheduled: LocalNudge[];
  /** Every delivery since `clearAll`, oldest first. A nudge delivered twice appears twice. */
  delivered: DeliveredNudge[];
  /** A response that occurred while nothing was subscribed. */
  unreadResponse: NudgeResponse | null;
  hasExactAlarmSetting: boolean;
  exactAlarmSettingsOpenCount: number;
}

export interface FakePushService extends PushService {
  store: StoreApi<FakePushState>;
  /** Simulates a tap or a button press on a delivered nudge. */
  respond(id: string, action?: NudgeAction): void;
}

export function createFakePushService(clock: Clock, storage: StateStorage): FakePushService {
  const store = createPersistedStore<FakePushState>('push', storage, {
    ...INITIAL_PERMISSION_STATE,
    scheduled: [],
    delivered: [],
    unreadResponse: null,
    hasExactAlarmSetting: false,
    exactAlarmSettingsOpenCount: 0,
  });
  let responseListener: ((response: NudgeResponse) => void) | null = null;

  function isDue(nudge: LocalNudge): boolean {
    return Date.parse(nudge.fireAt) <= clock.getNow().getTime();
  }

  function deliverNudge(nudge: LocalNudge, deliveredAt: string): void {
    const { permission, delivered } = store.getState();
    if (permission !== 'granted') return;
    store.setState({ delivered: [...delivered, { ...nudge, deliveredAt, isDismissed: false }] });
  }

  function deliverDueNudges(): void {
    const { scheduled } = store.getState();
    const dueNudges = scheduled.filter(isDue);
    if (dueNudges.length === 0) return;
    store.setState({ scheduled: scheduled.filter((nudge) => !dueNudges.includes(nudge)) });
    dueNudges.forEach((nudge) => deliverNudge(nudge, nudge.fireAt));
  }

  function listScheduledExcept(id: string): LocalNudge[] {
    deliverDueNudges();
    return store.getState().scheduled.filter((nudge) => nudge.id !== id);
  }

  function dismissNudge(id: string): void {
    store.setState(({ delivered }) => ({
      delivered: delivered.map((nudge) =>
        nudge.id === id ? { ...nudge, isDismissed: true } : nudge,
      ),
    }));
  }

  deliverDueNudges();
  clock.subscribe(deliverDueNudges);

  return {
    store,
    register: async () => requestFakePermission(store),
    getPermissionStatus: async () => store.getState().permission,
    get hasExactAlarmSetting() {
      return store.getState().hasExactAlarmSetting;
    },
    async openExactAlarmSettings() {
      store.setState((state) => ({
        exactAlarmSettingsOpenCount: state.exactAlarmSettingsOpenCount + 1,
      }));
    },
    async schedule(nudge) {
      const scheduled = listScheduledExcept(nudge.id);
      if (!isDue(nudge)) scheduled.push(nudge);
      scheduled.sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt));
      store.setState({ scheduled });
    },
    async cancel(id) {
      store.setState({ scheduled: listScheduledExcept(id) });
      dismissNudge(id);
    },
    async listScheduled() {
      deliverDueNudges();
      return store.getState().scheduled;
    },
    async present(nudge) {
      deliverNudge(nudge, clock.getNow().toISOString());
    },
    async clearAll() {
      store.setState({ scheduled: [], delivered: [], unreadResponse: null });
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      const { unreadResponse } = store.getState();
      if (unreadResponse) {
        store.setState({ unreadResponse: null });
        listener(unreadResponse);
      }
      return () => {
        if (responseListener === listener) responseListener = null;
      };
    },
    respond(id, action = 'open') {
      const delivery = store.getState().delivered.findLast((nudge) => nudge.id === id);
      if (!delivery) throw new Error(`No delivered nudge has id "${id}".`);
      const { fireAt, title, body, category, data } = delivery;
      const response = { action, nudge: { id, fireAt, title, body, category, data } };
      dismissNudge(id);
      if (responseListener) responseListener(response);
      else store.setState({ unreadResponse: response });
    },
  };
}

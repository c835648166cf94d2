import type { StateStorage } from 'zustand/middleware';

import type { Services } from '@/services/Services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createAdjustableClock, type AdjustableClock } from './createAdjustableClock';
import { createDevFeedDownloader } from './createDevFeedDownloader';
import { createFakeAuthBrowser } from './createFakeAuthBrowser';
import { createFakeBackgroundTaskService } from './createFakeBackgroundTaskService';
import { createFakeBillingService } from './createFakeBillingService';
import { createFakeDeviceCalendarService } from './createFakeDeviceCalendarService';
import { createFakeHealthService } from './createFakeHealthService';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakePushService } from './createFakePushService';
import { createFakeShareService } from './createFakeShareService';
import { createFakeSystemSettings } from './createFakeSystemSettings';

interface FakeServicesOptions extends Pick<Services, 'apiUrl' | 'storage' | 'localization'> {
  /** Holds the fakes' own state. */
  stateStorage: StateStorage;
  clock?: AdjustableClock;
  getUserId(): string;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The return type is inferred, so that it keeps each fake's controls. */
export function createFakeServices({
  stateStorage,
  clock = createAdjustableClock(stateStorage),
  getUserId,
  ...services
}: FakeServicesOptions) {
  return {
    ...services,
    authBrowser: createFakeAuthBrowser(),
    backgroundTask: createFakeBackgroundTaskService(),
    billing: createFakeBillingService(clock, stateStorage, getUserId),
    clock,
    DatePicker: BrowserDatePicker,
    deviceCalendar: createFakeDeviceCalendarService(clock, stateStorage),
    feedDownloader: createDevFeedDownloader(),
    health: createFakeHealthService(stateStorage),
    network: createFakeNetworkMonitor(stateStorage),
    push: createFakePushService(clock, stateStorage),
    secureStore: services.storage,
    share: createFakeShareService(),
    systemSettings: createFakeSystemSettings(),
  } satisfies Services;
}

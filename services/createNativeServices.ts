import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createNativeAuthBrowser } from './authBrowser/createNativeAuthBrowser';
import { createNativeBackgroundTaskService } from './backgroundTask/createNativeBackgroundTaskService';
import { createUnavailableBillingService } from './billing/createUnavailableBillingService';
import { createSystemClock } from './clock/createSystemClock';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { createNativeDeviceCalendarService } from './deviceCalendar/createNativeDeviceCalendarService';
import { createHttpsFeedDownloader } from './feed/createHttpsFeedDownloader';
import { createNativeHealthService } from './health/createNativeHealthService';
import { createNativeLocalization } from './localization/createNativeLocalization';
import { createNativeNetworkMonitor } from './network/createNativeNetworkMonitor';
import { createNativePushService } from './push/createNativePushService';
import { createNativeSecureStore } from './secureStore/createNativeSecureStore';
import type { Services } from './Services';
import { createNativeShareService } from './share/createNativeShareService';
import { createNativeSystemSettings } from './systemSettings/createNativeSystemSettings';

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing: set PORCHLIGHT_API_URL when building the app.');
  }
  return apiUrl.replace(/\/+$/, '');
}

export function createNativeServices(): Services {
  return {
    apiUrl: getApiUrl(),
    authBrowser: createNativeAuthBrowser(),
    backgroundTask: createNativeBackgroundTaskService(),
    billing: createUnavailableBillingService(),
    clock: createSystemClock(),
    DatePicker: NativeDatePicker,
    deviceCalendar: createNativeDeviceCalendarService(),
    feedDownloader: createHttpsFeedDownloader(),
    health: createNativeHealthService(),
    localization: createNativeLocalization(),
    network: createNativeNetworkMonitor(),
    push: createNativePushService(),
    secureStore: createNativeSecureStore(AsyncStorage),
    share: createNativeShareService(),
    storage: AsyncStorage,
    systemSettings: createNativeSystemSettings(),
  };
}

import type { AuthBrowser } from './authBrowser/AuthBrowser';
import type { BackgroundTaskService } from './backgroundTask/BackgroundTaskService';
import type { BillingService } from './billing/BillingService';
import type { Clock } from './clock/Clock';
import type { DatePicker } from './datePicker/DatePicker';
import type { DeviceCalendarService } from './deviceCalendar/DeviceCalendarService';
import type { FeedDownloader } from './feed/FeedDownloader';
import type { HealthService } from './health/HealthService';
import type { Localization } from './localization/Localization';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { PushService } from './push/PushService';
import type { SecureStore } from './secureStore/SecureStore';
import type { ShareService } from './share/ShareService';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { SystemSettings } from './systemSettings/SystemSettings';

/** Everything that the app needs from its device. The entry point constructs it. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  backgroundTask: BackgroundTaskService;
  billing: BillingService;
  clock: Clock;
  DatePicker: DatePicker;
  deviceCalendar: DeviceCalendarService;
  feedDownloader: FeedDownloader;
  health: HealthService;
  localization: Localization;
  network: NetworkMonitor;
  push: PushService;
  secureStore: SecureStore;
  share: ShareService;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
}

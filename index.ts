import '@expo/metro-runtime';

import { registerApp } from '@/bootstrap/registerApp';
import { createNativeServices } from '@/services/createNativeServices';
import { reloadOnTimeZoneChange } from '@/services/localization/reloadOnTimeZoneChange';

const services = createNativeServices();
reloadOnTimeZoneChange(services.localization);
registerApp(services);

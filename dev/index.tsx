/** The development entry: the app in a browser, with stand-ins for the phone and the dev panel. */
import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/bootstrap/registerApp';
import type { Runtime } from '@/lib/runtime';
import { createNativeLocalization } from '@/services/localization/createNativeLocalization';

import { DevControls } from './DevControls';
import { createFakeServices } from './fakes/createFakeServices';
import { DevFrame } from './panel/DevFrame';
import { patchBrowser } from './patchBrowser';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

patchBrowser();

const services = createFakeServices({
  apiUrl: localStorage.getItem('porchlight-dev.apiUrl') ?? DEFAULT_API_URL,
  storage: AsyncStorage,
  localization: createNativeLocalization(),
  stateStorage: localStorage,
  getUserId: () => runtime.sessions.store.getState().session?.userId ?? '',
});
const runtime: Runtime = registerApp(services, DevFrame);

window.porchlightDev = new DevControls(services, runtime);
// With the server stopped, the preview keeps its last clock setting.
window.porchlightDev.adoptServerClock().catch(() => undefined);

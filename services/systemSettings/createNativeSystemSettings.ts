import { openSettings } from 'expo-linking';

import type { SystemSettings } from './SystemSettings';

export function createNativeSystemSettings(): SystemSettings {
  return { openAppSettings: () => openSettings() };
}

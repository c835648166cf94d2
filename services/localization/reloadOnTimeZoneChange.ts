import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import type { Localization } from './Localization';

/**
 * Reloads the JavaScript when the app returns to the foreground in another time zone. Hermes caches
 * the zone's offset for `Date`, and React Native never resets that cache, so every time would be
 * shown and entered in the previous zone.
 */
export function reloadOnTimeZoneChange(localization: Localization): void {
  const launchTimeZone = localization.getPreferences().timeZone;
  AppState.addEventListener('change', (state) => {
    const { timeZone } = localization.getPreferences();
    if (state === 'active' && timeZone !== launchTimeZone) {
      void reloadAppAsync(`The time zone changed from ${launchTimeZone} to ${timeZone}.`);
    }
  });
}

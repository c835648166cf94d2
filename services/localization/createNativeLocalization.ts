import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from './Localization';

export function createNativeLocalization(): Localization {
  return {
    getPreferences() {
      const [{ languageTag, regionCode }] = getLocales();
      const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
      return {
        locale: languageTag,
        region: regionCode,
        timeZone: timeZone ?? 'UTC',
        uses24HourClock: uses24hourClock ?? false,
        // expo-localization numbers Sunday as 1.
        firstWeekday: (firstWeekday ?? 1) - 1,
      };
    },
  };
}

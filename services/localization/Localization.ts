export interface LocalePreferences {
  /** A BCP 47 tag. */
  locale: string;
  /** An ISO 3166 code, or null when the phone does not report one. */
  region: string | null;
  /** An IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Localization {
  getPreferences(): LocalePreferences;
}

import type { PermissionStatus } from '@/services/permissions';

export interface DeviceCalendar {
  /** Valid on this phone only. iOS can reassign it, so rematch by `accountName` and `title`. */
  id: string;
  title: string;
  accountName: string;
}

/**
 * Timed values are UTC ISO 8601 instants. All-day values are `YYYY-MM-DD`, with an exclusive `end`.
 */
export interface DeviceOccurrence {
  /** Shared by every occurrence of a recurring event. */
  seriesKey: string;
  /**
   * The start that the recurrence rule generated, or `null` for an event that does not recur.
   * Android does not expose it for a moved occurrence, so there it equals `start`.
   */
  originalStart: string | null;
  /** Empty if the event has no title. */
  title: string;
  location: string | null;
  start: string;
  end: string;
  allDay: boolean;
}

export interface OccurrenceWindow {
  start: Date;
  end: Date;
}

export type DeviceCalendarErrorCode = 'permission_revoked' | 'calendar_missing';

export class DeviceCalendarError extends Error {
  override readonly name = 'DeviceCalendarError';
  readonly code: DeviceCalendarErrorCode;

  constructor(code: DeviceCalendarErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface DeviceCalendarService {
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** @throws {DeviceCalendarError} `permission_revoked` */
  listCalendars(): Promise<DeviceCalendar[]>;
  /**
   * Returns the occurrences that overlap `window`, without cancelled ones.
   * @throws {DeviceCalendarError} `permission_revoked` or `calendar_missing`
   */
  listOccurrences(calendarId: string, window: OccurrenceWindow): Promise<DeviceOccurrence[]>;
}

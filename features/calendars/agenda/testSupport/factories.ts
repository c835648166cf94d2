import type { Row } from '@/lib/sync/entities';
import { USER_ID } from '@/test-support/factories';

import type { AgendaInput } from '../agenda';
import type { Drive } from '../drives';

export function buildSource(overrides: Partial<Row<'calendarSource'>> = {}): Row<'calendarSource'> {
  return {
    id: 'school',
    scopeId: USER_ID,
    ownerId: USER_ID,
    type: 'ics',
    label: 'Oak Hill School',
    color: '#5B8DB8',
    icon: 'school',
    personIds: [USER_ID],
    status: 'ok',
    errorCause: null,
    lastSyncAt: null,
    importVersion: 1,
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** A local `HH:mm` on March 9, or a local `YYYY-MM-DDTHH:mm`. */
export function parseLocalTime(time: string): number {
  return new Date(time.includes('T') ? time : `2027-03-09T${time}`).getTime();
}

export function buildEvent(
  title: string,
  start: string,
  end: string,
  overrides: Partial<Row<'event'>> = {},
): Row<'event'> {
  return {
    id: title,
    scopeId: USER_ID,
    sourceId: 'school',
    seriesKey: title,
    originalStart: null,
    title,
    location: null,
    allDay: false,
    startAt: new Date(parseLocalTime(start)).toISOString(),
    endAt: new Date(parseLocalTime(end)).toISOString(),
    startDate: null,
    endDate: null,
    personIds: null,
    ...overrides,
  };
}

export function buildAllDayEvent(title: string, startDate: string, endDate: string): Row<'event'> {
  const dates = { allDay: true, startAt: null, endAt: null, startDate, endDate };
  return buildEvent(title, '00:00', '00:00', dates);
}

export function buildDrive(start: string, end: string, overrides: Partial<Drive> = {}): Drive {
  return {
    legId: 'leg',
    carpoolId: 'carpool',
    driverId: USER_ID,
    startTime: parseLocalTime(start),
    endTime: parseLocalTime(end),
    event: { id: 'Soccer', title: 'Soccer', startTime: parseLocalTime('16:30') },
    pickupText: '',
    href: '/legs/leg',
    ...overrides,
  };
}

export function buildAgendaInput(
  events: Row<'event'>[],
  overrides: Partial<AgendaInput> = {},
): AgendaInput {
  const sources = [buildSource(), buildSource({ id: 'team', personIds: ['maya'] })];
  return {
    events,
    sources: new Map(sources.map((source) => [source.id, source])),
    drives: [],
    dismissedKeys: new Set(),
    ...overrides,
  };
}

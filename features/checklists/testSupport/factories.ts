import type { Row } from '@/lib/sync/entities';
import { NOW, USER_ID } from '@/test-support/factories';

import type { Checklist, ChecklistItem } from '../checklist';

export const CHECKLIST_ID = 'checklist';

export function buildChecklist(overrides: Partial<Checklist> = {}): Checklist {
  return {
    id: CHECKLIST_ID,
    scopeId: USER_ID,
    ownerId: USER_ID,
    title: 'Lake weekend',
    eventId: null,
    holidayKey: null,
    startDate: null,
    endDate: null,
    source: 'manual',
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {
    id: 'item',
    scopeId: USER_ID,
    checklistId: CHECKLIST_ID,
    text: 'Life jackets',
    position: 0,
    assigneeId: null,
    dueAt: null,
    snoozedUntil: null,
    done: false,
    doneAt: null,
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<Row<'event'>> = {}): Row<'event'> {
  return {
    id: 'event',
    scopeId: USER_ID,
    sourceId: 'source',
    seriesKey: 'series',
    originalStart: null,
    title: 'Lake weekend',
    location: null,
    allDay: false,
    startAt: '2027-03-19T18:00:00Z',
    endAt: '2027-03-19T20:00:00Z',
    startDate: null,
    endDate: null,
    personIds: null,
    ...overrides,
  };
}

import { createHash } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';
import { NOW, USER_ID } from '@/test-support/factories';

import { buildUpdate, type Edit } from '../edits';
import type { Row } from '../entities';
import { OUTBOX_FORMAT_VERSION, type OutboxEntry } from '../Outbox';

export const REFUSAL = { code: 'not_found', detail: 'Missing', message: 'That was deleted.' };

/** The same id for the same `name`, with evenly distributed digits. */
export function deriveId(name: string): string {
  return createHash('sha256').update(name).digest('hex').slice(0, 36);
}

export function buildItem(overrides: Partial<Row<'checklistItem'>> = {}): Row<'checklistItem'> {
  return {
    id: 'item',
    scopeId: USER_ID,
    checklistId: 'checklist',
    text: 'Towels',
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

/** Events whose texts have the maximum length, in characters of three bytes each. */
export function buildLargestEvents(count: number): Row<'event'>[] {
  return Array.from({ length: count }, (_, index) => ({
    id: deriveId(`event ${index}`),
    scopeId: USER_ID,
    sourceId: deriveId('source'),
    seriesKey: '鍵'.repeat(300),
    originalStart: NOW.toISOString(),
    title: '会'.repeat(120),
    location: '所'.repeat(200),
    allDay: false,
    startAt: NOW.toISOString(),
    endAt: NOW.toISOString(),
    startDate: null,
    endDate: null,
    personIds: null,
  }));
}

export function buildReply(overrides: Partial<Schemas['SyncReply']> = {}): Schemas['SyncReply'] {
  return {
    cursor: 'cursor',
    serverTime: NOW.toISOString(),
    scopeIds: [USER_ID],
    snapshotScopeIds: [],
    removals: [],
    rows: {},
    ...overrides,
  };
}

export function buildRename(text: string): Edit {
  return buildUpdate('checklistItem', 'item', { text });
}

export function buildEntry(id: string, editedAt = 1, edit = buildRename(id)): OutboxEntry {
  return { ...edit, formatVersion: OUTBOX_FORMAT_VERSION, id, editedAt };
}

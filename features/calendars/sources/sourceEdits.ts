import type { Schemas } from '@/lib/api/types';
import {
  addPreviews,
  buildCreate,
  buildDelete,
  buildUpdate,
  previewPatch,
  type Edit,
} from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import { generateId } from '@/utils/generateId';

export function buildSourceCreate(
  sourceId: string,
  values: Schemas['NewSourceFields'],
  ownerId: string,
  now: Date,
): Edit {
  return buildCreate('calendarSource', sourceId, values, {
    ownerId,
    status: 'ok',
    errorCause: null,
    lastSyncAt: null,
    importVersion: 0,
    createdAt: now.toISOString(),
  });
}

export function buildReconnect(sourceId: string, connection: Schemas['ConnectionFields']): Edit {
  return addPreviews(buildUpdate('calendarConnection', sourceId, connection), [
    previewPatch('calendarSource', sourceId, { status: 'ok', errorCause: null }),
  ]);
}

export function buildTodayEdits(
  sourceId: string,
  isShown: boolean,
  hiddenSources: readonly Row<'hiddenSource'>[],
  userId: string,
): Edit[] {
  if (!isShown)
    return [buildCreate('hiddenSource', generateId(), { sourceId }, { scopeId: userId })];
  return hiddenSources
    .filter((row) => row.sourceId === sourceId)
    .map((row) => buildDelete('hiddenSource', row.id));
}

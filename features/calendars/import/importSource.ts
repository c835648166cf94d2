import {
  getSourceErrorCause,
  type SourceErrorCause,
} from '@/features/calendars/sources/sourceErrors';
import type { Api } from '@/lib/api/createApi';
import { ApiError, NetworkError } from '@/lib/api/errors';
import type { Row } from '@/lib/sync/entities';

import { getImportWindow, serializeWindow } from './importWindow';
import { readSource, type ImportServices } from './readSource';

const UPLOAD_TIMEOUT_MS = 90_000;

export interface ImportTarget {
  source: Row<'calendarSource'>;
  connection: Row<'calendarConnection'>;
  installationId: string;
}

/** Reads one source and reports the result, or the cause of its failure. Never rejects. */
export async function importSource(
  services: ImportServices,
  api: Api,
  { source, connection, installationId }: ImportTarget,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const path = { source_id: source.id };
  const attempt = { importVersion: source.importVersion, installationId };
  const window = getImportWindow(services.clock.getNow());
  try {
    const { feedDigest, changes } = await readSource(services, connection, window, onProgress);
    if (changes) {
      await api.request('put', '/calendar-sources/{source_id}/events', {
        path,
        body: { ...attempt, ...changes, feedDigest, window: serializeWindow(window) },
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
    } else {
      await api.request('post', '/calendar-sources/{source_id}/confirmations', {
        path,
        body: { ...attempt, feedDigest },
      });
    }
  } catch (error) {
    const cause = findReportableCause(error);
    if (cause === null) return;
    // An offline phone cannot send this report, so being offline never marks a source.
    await api
      .request('post', '/calendar-sources/{source_id}/failures', {
        path,
        body: { ...attempt, cause },
      })
      .catch(() => undefined);
  }
}

/** Returns null when the source is not at fault: the server is down, or the attempt is stale. */
function findReportableCause(error: unknown): SourceErrorCause | null {
  if (error instanceof NetworkError) return null;
  if (!(error instanceof ApiError)) return getSourceErrorCause(error);
  const { code } = error.body;
  if (code === 'too_many_occurrences' || code === 'user_occurrence_limit') return code;
  return error.status === 413 || error.status === 422 ? 'unknown' : null;
}

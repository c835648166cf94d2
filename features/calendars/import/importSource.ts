import {
  getSourceErrorCause,
  type SourceErrorCause,
} from '@/features/calendars/sources/sourceErrors';
import type { Api } from '@/lib/api/createApi';
import { ApiError, NetworkError } from '@/lib/api/errors';
import type { Row } from '@/lib/sync/entities';

import { getImportWindow, serializeWindow } from './importWindow';
import { readSource, type ImportServices } from './readSource';
import { retryIfInterrupted } from './retryIfInterrupted';

const UPLOAD_TIMEOUT_MS = 90_000;
/** The refusal codes that are also a source's error cause. */
const LIMIT_CAUSES = ['body_too_large', 'too_many_occurrences', 'user_occurrence_limit'] as const;

export interface ImportTarget {
  source: Row<'calendarSource'>;
  connection: Row<'calendarConnection'>;
  installationId: string;
}

/**
 * Reads one source and reports the result, or the cause of its failure. Resolves to false if the
 * server recorded neither.
 */
export async function importSource(
  services: ImportServices,
  api: Api,
  { source, connection, installationId }: ImportTarget,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const path = { source_id: source.id };
  const attempt = { importVersion: source.importVersion, installationId };
  const window = getImportWindow(services.clock.getNow());
  try {
    const { feedDigest, changes } = await retryIfInterrupted(services.network, () =>
      readSource(services, connection, window, onProgress),
    );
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
    return true;
  } catch (error) {
    const cause = findReportableCause(error);
    if (cause === null) return false;
    // An offline phone cannot send this report, so being offline never marks a source.
    return api
      .request('post', '/calendar-sources/{source_id}/failures', {
        path,
        body: { ...attempt, cause },
      })
      .then(
        () => true,
        () => false,
      );
  }
}

/** Returns null when the source is not at fault: the server is down, or the attempt is stale. */
function findReportableCause(error: unknown): SourceErrorCause | null {
  if (error instanceof NetworkError) return null;
  if (!(error instanceof ApiError)) return getSourceErrorCause(error);
  const limitCause = LIMIT_CAUSES.find((cause) => cause === error.body.code);
  return limitCause ?? (error.status === 422 ? 'unknown' : null);
}

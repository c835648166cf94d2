import type { Session } from '@/lib/session/openSession';

import { getInstallationId } from './import/getInstallationId';
import { setImportProgress } from './import/importProgress';
import { importSource, type ImportTarget } from './import/importSource';
import type { ImportServices } from './import/readSource';

const REFRESH_INTERVAL_MS = 15 * 60_000;

type ImportSession = Pick<Session, 'api' | 'sync'>;

interface RefreshOptions {
  /** Reads each source even if it was read in the last 15 minutes. */
  isForced?: boolean;
  /** Defaults to every source that this phone can read. */
  sourceIds?: readonly string[];
}

interface Attempt {
  importVersion: number;
  startTime: number;
  /** Null once the attempt has ended. */
  completion: Promise<void> | null;
}

/** The latest attempt on each source, so that a failing one is not retried at every foreground. */
const attemptsBySession = new WeakMap<ImportSession, Map<string, Attempt>>();

/** Syncs, then imports the user's sources independently. Does nothing more while offline. */
export async function refreshCalendars(
  services: ImportServices,
  session: ImportSession,
  { isForced = false, sourceIds }: RefreshOptions = {},
): Promise<void> {
  if (!(await session.sync.synchronize())) return;
  const installationId = await getInstallationId(services.secureStore);
  await Promise.all(
    listImportTargets(session, installationId)
      .filter(({ source }) => sourceIds?.includes(source.id) ?? true)
      .map((target) => refreshSource(services, session, target, isForced)),
  );
}

function listImportTargets({ sync }: ImportSession, installationId: string): ImportTarget[] {
  return sync.getRows('calendarConnection').flatMap((connection) => {
    const source = sync.getTable('calendarSource').get(connection.id);
    const isReadable = connection.url !== null || connection.installationId === installationId;
    if (!source || source.status === 'paused' || !isReadable) return [];
    return { source, connection, installationId };
  });
}

async function refreshSource(
  services: ImportServices,
  session: ImportSession,
  target: ImportTarget,
  isForced: boolean,
): Promise<void> {
  const { id, importVersion, lastSyncAt } = target.source;
  const attempts = attemptsBySession.get(session) ?? new Map<string, Attempt>();
  attemptsBySession.set(session, attempts);
  const previous = attempts.get(id);
  const isRepeat = previous?.importVersion === importVersion;
  if (isRepeat && previous.completion) return previous.completion;

  const now = services.clock.getNow().getTime();
  const lastReadTime = isRepeat ? previous.startTime : lastSyncAt ? Date.parse(lastSyncAt) : 0;
  // The distance is absolute, so that a clock set back does not suspend imports.
  if (!isForced && Math.abs(now - lastReadTime) < REFRESH_INTERVAL_MS) return;

  const attempt: Attempt = { importVersion, startTime: now, completion: null };
  attempts.set(id, attempt);
  attempt.completion = importAndSync(services, session, target).then((isRecorded) => {
    attempt.completion = null;
    // An attempt that the server never heard of does not delay the next one.
    if (!isRecorded) attempt.startTime = lastReadTime;
  });
  return attempt.completion;
}

async function importAndSync(
  services: ImportServices,
  { api, sync }: ImportSession,
  target: ImportTarget,
): Promise<boolean> {
  const sourceId = target.source.id;
  setImportProgress(sourceId, 0);
  const isRecorded = await importSource(services, api, target, (fraction) =>
    setImportProgress(sourceId, fraction),
  );
  await sync.synchronize();
  setImportProgress(sourceId, undefined);
  return isRecorded;
}

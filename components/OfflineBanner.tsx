import type { ReactElement } from 'react';

import { useNow } from '@/lib/runtime';
import { useSyncStatus } from '@/lib/sync/hooks';
import { formatDayAndTime } from '@/utils/formatDate';
import { formatCount, joinDetails } from '@/utils/text';

import { Notice } from './ui';

export function OfflineBanner(): ReactElement | null {
  const now = useNow();
  const { isOffline, syncedAt, pendingCount } = useSyncStatus((status) => ({
    isOffline: status.isOffline,
    syncedAt: status.isOffline ? status.syncedAt : null,
    pendingCount: status.isOffline ? status.pendingEntries.length : 0,
  }));
  if (!isOffline) return null;

  const syncTime =
    syncedAt !== null &&
    formatDayAndTime(new Date(syncedAt), now)
      .replace('Today ', '')
      .replace('Yesterday', 'yesterday');
  return (
    <Notice
      tint="yellow"
      icon="cloud-offline-outline"
      lead="Offline."
      message={joinDetails(
        syncTime && `Synced ${syncTime}`,
        pendingCount > 0 && `${formatCount(pendingCount, 'change')} saved here`,
      )}
    />
  );
}

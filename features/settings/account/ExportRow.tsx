import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconBadge, ListRow, useColors } from '@/components/ui';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useAsyncPress } from '@/lib/useAsyncPress';
import { formatIsoDate } from '@/utils/formatDate';

const EXPORT_TIMEOUT_MS = 60_000;

export function ExportRow(): ReactElement {
  const { clock, share } = useServices();
  const { api, sync } = useSession();
  const { primary } = useColors();

  const { isBusy, handlePress } = useAsyncPress(async () => {
    // Sends queued edits first, so that the file includes them.
    await sync.synchronize();
    const records = await api.request('get', '/account/export', { timeoutMs: EXPORT_TIMEOUT_MS });
    await share.shareFile({
      name: `porchlight-${formatIsoDate(clock.getNow())}.json`,
      mimeType: 'application/json',
      contents: JSON.stringify(records, null, 2),
    });
  });

  return (
    <ListRow
      title="Export my data"
      subtitle={isBusy ? 'Gathering everything…' : 'Everything, in one JSON file'}
      leading={<IconBadge icon="download-outline" tint="blue" />}
      trailing={isBusy && <ActivityIndicator aria-hidden color={primary} />}
      onPress={handlePress}
    />
  );
}

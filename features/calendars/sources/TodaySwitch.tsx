import type { ReactElement } from 'react';

import { Switch } from '@/components/ui';
import { useSession } from '@/lib/session/SessionContext';
import { useRows } from '@/lib/sync/hooks';

import type { Source } from './sourceAppearance';
import { buildTodayEdits } from './sourceEdits';

export function TodaySwitch({ source }: { source: Source }): ReactElement {
  const { sync, userId } = useSession();
  const hiddenSources = useRows('hiddenSource');
  return (
    <Switch
      label={`Show ${source.label} on Today`}
      isOn={!hiddenSources.some((row) => row.sourceId === source.id)}
      onChange={(isOn) => sync.enqueue(...buildTodayEdits(source.id, isOn, hiddenSources, userId))}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';

import { describeSource } from './describeSource';
import type { Source } from './sourceAppearance';
import { SourceBadge } from './SourceBadge';
import { TodaySwitch } from './TodaySwitch';
import { useSourceContext } from './useSourceContext';

export function SourceRow({ source }: { source: Source }): ReactElement {
  return (
    <ListRow
      title={source.label}
      subtitle={describeSource(source, useSourceContext(source))}
      leading={<SourceBadge source={source} />}
      trailingControl={<TodaySwitch source={source} />}
      onPress={() => router.push(`/calendars/${source.id}`)}
    />
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  EmptyState,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ScreenTitle,
  Section,
  Text,
} from '@/components/ui';
import { AddCalendarTiles } from '@/features/calendars/AddCalendarTiles';
import { useImportProgress } from '@/features/calendars/import/importProgress';
import { useForcedRefresh } from '@/features/calendars/useForcedRefresh';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { describeSync } from './describeSource';
import { RemoveSourceSheet } from './RemoveSourceSheet';
import type { Source } from './sourceAppearance';
import { SourceBadge } from './SourceBadge';
import { SourceErrorCard } from './SourceErrorCard';
import { SourceRow } from './SourceRow';

export function CalendarsScreen(): ReactElement {
  const refreshSources = useForcedRefresh();
  const sources = [...useRows('calendarSource')].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const workingSources = sources.filter(({ status }) => status !== 'error');
  const failedSources = sources.filter(({ status }) => status === 'error');
  const hasSources = sources.length > 0;

  return (
    <Screen
      onRefresh={() => refreshSources()}
      topBar={
        hasSources && (
          <IconButton icon="sync-outline" label="Sync calendars" onPress={() => refreshSources()} />
        )
      }
    >
      <ScreenTitle title="Calendars" subtitle="Read together, never changed." />
      <OfflineBanner />
      {hasSources ? (
        <View className="gap-2.5">
          {workingSources.length > 0 && (
            <RowGroup>
              {workingSources.map((source) => (
                <SourceRow key={source.id} source={source} />
              ))}
            </RowGroup>
          )}
          {workingSources.length > 0 && (
            <Text variant="secondary" className="px-1">
              The switches choose what’s on Today.
            </Text>
          )}
          {failedSources.map((source) => (
            <FailedSource key={source.id} source={source} />
          ))}
        </View>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="Everyone’s days, together"
          message="Add yours, the school’s or a team’s, and we’ll spot what needs you."
        />
      )}
      <Section title="Add a calendar">
        <AddCalendarTiles />
      </Section>
    </Screen>
  );
}

function FailedSource({ source }: { source: Source }): ReactElement {
  const [isRemoving, setIsRemoving] = useState(false);
  const importProgress = useImportProgress(source.id);
  const now = useNow();
  return (
    <View role="group" aria-label={source.label}>
      <SourceErrorCard source={source} onRemove={() => setIsRemoving(true)}>
        <View className="-my-3">
          <ListRow
            title={source.label}
            subtitle={describeSync(source, { importProgress, now })}
            leading={<SourceBadge source={source} />}
            hasChevron
            onPress={() => router.push(`/calendars/${source.id}`)}
          />
        </View>
      </SourceErrorCard>
      <RemoveSourceSheet source={source} isOpen={isRemoving} onClose={() => setIsRemoving(false)} />
    </View>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  IconBadge,
  ListRow,
  MissingScreen,
  RowGroup,
  Screen,
  ScreenTitle,
  Switch,
} from '@/components/ui';
import { useForcedRefresh } from '@/features/calendars/useForcedRefresh';
import { findPeople, getPersonLabel } from '@/features/people/people';
import { goBack } from '@/lib/navigation';
import { buildUpdate } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';
import { showErrorToast } from '@/lib/toast';
import { formatList } from '@/utils/text';

import { describeSource, describeSync, type SourceContext } from './describeSource';
import { RemoveSourceSheet } from './RemoveSourceSheet';
import type { Source } from './sourceAppearance';
import { SourceBadge } from './SourceBadge';
import { SourceErrorCard } from './SourceErrorCard';
import { TodaySwitch } from './TodaySwitch';
import { useSourceContext } from './useSourceContext';

const TYPE_LABELS: Record<Source['type'], string> = {
  device: 'Phone calendar',
  ics: 'Calendar link',
  manual: 'Made in Porchlight',
};

export function SourceScreen(): ReactElement {
  const source = useRow('calendarSource', useLocalSearchParams<{ id: string }>().id);
  return source ? <SourceDetails source={source} /> : <MissingScreen noun="calendar" />;
}

function SourceDetails({ source }: { source: Source }): ReactElement {
  const context = useSourceContext(source);
  const [isRemoving, setIsRemoving] = useState(false);
  const isOwner = source.ownerId === context.userId;
  const editProps = isOwner && {
    hasChevron: true,
    onPress: () => router.push(`/calendars/${source.id}/edit`),
  };

  return (
    <Screen>
      <ScreenTitle
        label={TYPE_LABELS[source.type]}
        title={source.label}
        subtitle={describeSource(source, context)}
        accessory={<SourceBadge source={source} />}
      />
      <OfflineBanner />
      {source.status === 'error' && (
        <SourceErrorCard source={source} onRemove={() => setIsRemoving(true)} />
      )}
      <RowGroup>
        <ListRow
          title="Show on Today"
          subtitle="Only changes what you see"
          leading={<IconBadge icon="sunny-outline" tint="yellow" />}
          trailingControl={<TodaySwitch source={source} />}
        />
        <ListRow
          title="Whose events"
          subtitle={formatList(findPeople(context.people, source.personIds).map(getPersonLabel))}
          leading={<IconBadge icon="person-outline" tint="blue" />}
          {...editProps}
        />
        <ListRow
          title="Who sees it"
          subtitle={context.circle ? `Everyone in ${context.circle.name}` : 'Just you'}
          leading={<IconBadge icon="people-outline" tint="purple" />}
          {...editProps}
        />
        {editProps && (
          <ListRow
            title="Name and color"
            leading={<IconBadge icon="color-palette-outline" tint="orange" />}
            {...editProps}
          />
        )}
      </RowGroup>
      {isOwner && source.type !== 'manual' && <SyncRows source={source} context={context} />}
      {isOwner && (
        <RowGroup>
          <ListRow
            title="Remove this calendar"
            titleColor="tint-pink-foreground"
            leading={<IconBadge icon="trash-outline" tint="pink" />}
            onPress={() => setIsRemoving(true)}
          />
        </RowGroup>
      )}
      <RemoveSourceSheet
        source={source}
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        onRemoved={goBack}
      />
    </Screen>
  );
}

function SyncRows({ source, context }: { source: Source; context: SourceContext }): ReactElement {
  const sync = useSync();
  const refreshSources = useForcedRefresh();
  const isPaused = source.status === 'paused';

  async function setPaused(shouldPause: boolean): Promise<void> {
    const status = shouldPause ? 'paused' : 'ok';
    await sync.enqueue(buildUpdate('calendarSource', source.id, { status }));
    if (!shouldPause) refreshSources([source.id]).catch(showErrorToast);
  }

  return (
    <RowGroup label="Syncing">
      {!isPaused && !context.isOnOtherPhone && (
        <ListRow
          title="Sync now"
          subtitle={describeSync(source, context)}
          leading={<IconBadge icon="sync-outline" />}
          onPress={() => refreshSources([source.id])}
        />
      )}
      <ListRow
        title="Pause syncing"
        subtitle="Its events stay as they are"
        leading={<IconBadge icon="pause-outline" />}
        trailingControl={<Switch label="Pause syncing" isOn={isPaused} onChange={setPaused} />}
      />
      <ListRow
        title="Reconnect"
        subtitle={source.type === 'ics' ? 'Check or change the link' : 'Read it from this phone'}
        leading={<IconBadge icon="link-outline" />}
        hasChevron
        onPress={() => router.push(`/calendars/${source.id}/reconnect`)}
      />
    </RowGroup>
  );
}

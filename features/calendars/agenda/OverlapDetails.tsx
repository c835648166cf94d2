import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, IconBadge, ListRow, RowGroup } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { buildCreate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';
import { enqueueWithUndo } from '@/lib/toast';
import { generateId } from '@/utils/generateId';

import { SourceBadge } from '../sources/SourceBadge';
import type { AgendaEntry } from './entries';
import { formatEntryTime } from './formatEntryTime';
import { getEntryHref } from './getEntryHref';
import type { Overlap } from './overlaps';

export function useDismissOverlap(): (overlap: Overlap) => Promise<void> {
  const sync = useSync();
  const { id: scopeId } = useProfile();
  return ({ key, entries }) => {
    const expiresAt = new Date(Math.max(...entries.map(({ endTime }) => endTime))).toISOString();
    const edit = buildCreate('overlapDismissal', generateId(), { key, expiresAt }, { scopeId });
    return enqueueWithUndo(sync, 'Marked as fine.', edit);
  };
}

export function EntryRow({ entry, onOpen }: { entry: AgendaEntry; onOpen?(): void }): ReactElement {
  const now = useNow();
  return (
    <ListRow
      title={entry.title}
      subtitle={formatEntryTime(entry, now)}
      leading={
        entry.kind === 'event' ? (
          <SourceBadge source={entry.source} />
        ) : (
          <IconBadge icon="car-outline" />
        )
      }
      hasChevron
      onPress={() => {
        onOpen?.();
        router.push(getEntryHref(entry));
      }}
    />
  );
}

interface OverlapDetailsProps {
  overlap: Overlap;
  onDone(): void;
}

export function OverlapDetails({ overlap, onDone }: OverlapDetailsProps): ReactElement {
  const dismissOverlap = useDismissOverlap();
  return (
    <>
      <RowGroup>
        {overlap.entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} onOpen={onDone} />
        ))}
      </RowGroup>
      <Button
        size="large"
        label="It’s fine"
        onPress={() => {
          onDone();
          return dismissOverlap(overlap);
        }}
      />
    </>
  );
}

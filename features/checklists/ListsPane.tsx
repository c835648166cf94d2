import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionCard, EmptyState, ListScreen, Text, TileGrid } from '@/components/ui';
import { useNow, useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRows } from '@/lib/sync/hooks';
import { formatIsoDate } from '@/utils/formatDate';

import {
  countProgress,
  EMPTY_PROGRESS,
  isComplete,
  sortChecklists,
  type Checklist,
  type Progress,
} from './checklist';
import { createChecklist } from './checklistActions';
import { ChecklistCard } from './ChecklistCard';
import { TitleSheet } from './TitleSheet';

interface Entry {
  checklist: Checklist;
  progress: Progress;
  /** Set on the first entry of a section. */
  heading?: string;
}

function addHeading(entries: Entry[], heading: string): Entry[] {
  return entries.map((entry, index) => (index === 0 ? { ...entry, heading } : entry));
}

function useEntries(): Entry[] {
  const { userId } = useSession();
  const checklists = useRows('checklist');
  const items = useRows('checklistItem');
  const today = formatIsoDate(useNow());
  return useMemo(() => {
    const progressById = countProgress(items, userId);
    const entries = sortChecklists(checklists, today).map((checklist) => ({
      checklist,
      progress: progressById.get(checklist.id) ?? EMPTY_PROGRESS,
    }));
    const openEntries = entries.filter((entry) => !isComplete(entry.progress));
    const completeEntries = entries.filter((entry) => isComplete(entry.progress));
    return [...addHeading(openEntries, 'In progress'), ...addHeading(completeEntries, 'All done')];
  }, [checklists, items, userId, today]);
}

function renderEntry({ item: { heading, ...cardProps } }: { item: Entry }): ReactElement {
  return (
    <View className="gap-2.5 pt-2.5">
      {heading && (
        <Text variant="section" className="pt-3">
          {heading}
        </Text>
      )}
      <ChecklistCard {...cardProps} />
    </View>
  );
}

export function ListsPane({ header }: { header: ReactElement }): ReactElement {
  const session = useSession();
  const { clock } = useServices();
  const entries = useEntries();
  const isEmpty = entries.length === 0;
  const [isNaming, setIsNaming] = useState(false);

  async function createBlankChecklist(title: string): Promise<void> {
    router.push(`/lists/${await createChecklist(session, { title }, [], clock.getNow())}`);
  }

  return (
    <>
      <ListScreen
        data={entries}
        keyExtractor={(entry) => entry.checklist.id}
        renderItem={renderEntry}
        onRefresh={() => session.sync.synchronize()}
        ListHeaderComponent={
          <View className="gap-section">
            {header}
            <TileGrid>
              <ActionCard
                layout={isEmpty ? 'tile' : 'compact'}
                icon="sparkles-outline"
                tint="purple"
                title="New from event"
                description={isEmpty ? 'We draft it for you' : undefined}
                onPress={() => router.push('/lists/new')}
              />
              <ActionCard
                layout={isEmpty ? 'tile' : 'compact'}
                icon="create-outline"
                tint="green"
                title="Blank list"
                description={isEmpty ? 'Type or paste items' : undefined}
                onPress={() => setIsNaming(true)}
              />
            </TileGrid>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            tint="purple"
            title="No lists yet"
            message="Pick a trip, a party or a holiday, and the list is mostly written for you."
          />
        }
      />
      <TitleSheet
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        title="A new list"
        subtitle="Only you will see it until you share it."
        submitLabel="Create list"
        onSubmit={createBlankChecklist}
      />
    </>
  );
}

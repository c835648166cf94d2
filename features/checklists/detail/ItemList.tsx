import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';

import { EmptyState, ListCell, RowGroupItem, Text, useScrollProps } from '@/components/ui';
import { useSync } from '@/lib/sync/hooks';

import type { Checklist } from '../checklist';
import { ChecklistHeader } from './ChecklistHeader';
import { ItemRow } from './ItemRow';
import type { ItemSheetName } from './ItemSheets';
import { useItemOrder } from './useItemOrder';

interface Entry {
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
  hasDoneHeading: boolean;
}

export interface ItemListHandle {
  /** Scrolls to the last open item once one has been added. */
  revealNextItem(): void;
}

interface ItemListProps {
  ref: Ref<ItemListHandle>;
  checklist: Checklist;
  onOpenSheet(name: ItemSheetName, itemId: string): void;
}

function createEntries(itemIds: string[], isDoneSection: boolean): Entry[] {
  return itemIds.map((itemId, index) => ({
    itemId,
    isFirst: index === 0,
    isLast: index === itemIds.length - 1,
    hasDoneHeading: isDoneSection && index === 0,
  }));
}

/** Holds ids only. Each row subscribes to its own item, so an edit re-renders no other row. */
export function ItemList({ ref, checklist, onOpenSheet }: ItemListProps): ReactElement {
  const sync = useSync();
  const scrollProps = useScrollProps(() => sync.synchronize());
  const { openIds, doneIds } = useItemOrder(checklist.id);
  const entries = useMemo(
    () => [...createEntries(openIds, false), ...createEntries(doneIds, true)],
    [openIds, doneIds],
  );

  const list = useRef<FlashListRef<Entry>>(null);
  const isRevealPending = useRef(false);
  useImperativeHandle(ref, () => ({
    revealNextItem() {
      isRevealPending.current = true;
    },
  }));
  useEffect(() => {
    if (!isRevealPending.current) return;
    isRevealPending.current = false;
    void list.current?.scrollToIndex({ index: openIds.length - 1, viewPosition: 0.7 });
  }, [openIds.length]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: Entry }) => (
      <>
        {entry.hasDoneHeading && (
          <Text variant="label" role="heading" className="px-1 pb-2 pt-section">
            Done
          </Text>
        )}
        <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
          <ItemRow itemId={entry.itemId} onOpenSheet={onOpenSheet} />
        </RowGroupItem>
      </>
    ),
    [onOpenSheet],
  );

  return (
    <FlashList
      ref={list}
      {...scrollProps}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      data={entries}
      keyExtractor={(entry) => entry.itemId}
      renderItem={renderEntry}
      ListHeaderComponent={
        <ChecklistHeader checklist={checklist} isAllDone={entries.length > 0 && !openIds.length} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="create-outline"
          title="What’s first?"
          message="Type an item below, or paste a whole list. Each line becomes an item."
        />
      }
    />
  );
}

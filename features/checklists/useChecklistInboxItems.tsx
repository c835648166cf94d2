import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { InboxCard, type InboxItem } from '@/components/InboxCard';
import { Button } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRows, useSync, useTable } from '@/lib/sync/hooks';

import { listOverdueItems, type DueItem } from './dueItems';
import { setItemDone } from './itemActions';

export function useChecklistInboxItems(): InboxItem[] {
  const { userId } = useSession();
  const items = useRows('checklistItem');
  const checklists = useTable('checklist');
  const members = useRows('circleMember');
  const now = useNow();
  return useMemo(
    () =>
      listOverdueItems(items, { userId, checklists, members }, now).map((dueItem) => ({
        key: `item/${dueItem.item.id}`,
        sortTime: dueItem.dueAt.getTime(),
        layout: 'tile',
        card: <OverdueItemCard {...dueItem} />,
      })),
    [items, userId, checklists, members, now],
  );
}

function OverdueItemCard({ item, checklist }: DueItem): ReactElement {
  const sync = useSync();
  return (
    <InboxCard
      tint="blue"
      label="Still open"
      title={item.text}
      detail={checklist.title}
      onPress={() => router.push(`/lists/${checklist.id}`)}
    >
      <Button
        variant="surface"
        icon="checkmark"
        label="Done"
        accessibilityLabel={`Done: ${item.text}`}
        onPress={() => setItemDone(sync, item, true)}
      />
    </InboxCard>
  );
}

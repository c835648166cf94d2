import { memo } from 'react';

import { Checkbox, ListRow } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useRow, useSync } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { AssigneeButton } from '../AssigneeButton';
import { formatItemDue } from '../formatChecklist';
import { setItemDone } from '../itemActions';
import type { ItemSheetName } from './ItemSheets';

interface ItemRowProps {
  itemId: string;
  onOpenSheet(name: ItemSheetName, itemId: string): void;
}

export const ItemRow = memo(function ItemRow({ itemId, onOpenSheet }: ItemRowProps) {
  const sync = useSync();
  const item = useRow('checklistItem', itemId);
  const people = usePeople();
  const now = useNow();
  if (!item) return null;

  const dueLabel = formatItemDue(item, now);
  return (
    <ListRow
      title={item.text}
      titleColor={item.done ? 'foreground-muted' : undefined}
      subtitle={dueLabel}
      accessibilityLabel={joinDetails(`Edit ${item.text}`, dueLabel)}
      onPress={() => onOpenSheet('edit', itemId)}
      leadingControl={
        // The key stops a recycled row from animating away the previous item's tick.
        <Checkbox
          key={itemId}
          label={item.text}
          isChecked={item.done}
          onChange={(isChecked) => setItemDone(sync, item, isChecked)}
        />
      }
      trailingControl={
        <AssigneeButton
          itemText={item.text}
          assignee={item.assigneeId ? people.get(item.assigneeId) : undefined}
          onPress={() => onOpenSheet('assign', itemId)}
        />
      }
    />
  );
});

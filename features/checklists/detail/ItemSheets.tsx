import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui';
import { SnoozeSheet } from '@/features/nudges/SnoozeSheet';
import { AssigneeSheet } from '@/features/people/AssigneeSheet';
import { useServices } from '@/lib/runtime';
import { buildUpdate } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';

import { snoozeItem } from '../itemActions';
import { ItemForm } from './ItemForm';

export type ItemSheetName = 'edit' | 'assign' | 'snooze';

export interface ItemSheetState {
  /** Null once closed. `itemId` stays, so the sheet keeps its content while it slides away. */
  name: ItemSheetName | null;
  itemId: string;
}

interface ItemSheetsProps extends ItemSheetState {
  onChange(name: ItemSheetName | null): void;
}

export function ItemSheets({ name, itemId, onChange }: ItemSheetsProps): ReactElement | null {
  const sync = useSync();
  const { clock } = useServices();
  const item = useRow('checklistItem', itemId);
  const closeSheet = (): void => onChange(null);
  if (!item) return null;

  return (
    <>
      <Sheet isOpen={name === 'edit'} onClose={closeSheet} title="Edit item">
        <ItemForm
          key={itemId}
          item={item}
          onDone={closeSheet}
          onSnooze={() => onChange('snooze')}
        />
      </Sheet>
      <AssigneeSheet
        isOpen={name === 'assign'}
        onClose={closeSheet}
        scopeId={item.scopeId}
        subtitle={item.text}
        assigneeId={item.assigneeId}
        onChange={(assigneeId) =>
          sync.enqueue(buildUpdate('checklistItem', itemId, { assigneeId }))
        }
      />
      <SnoozeSheet
        isOpen={name === 'snooze'}
        onClose={closeSheet}
        title={item.text}
        onSnooze={(until) => snoozeItem(sync, item, until, clock.getNow())}
      />
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { DiscardGuard, MissingScreen, ScreenFrame } from '@/components/ui';
import { useServices } from '@/lib/runtime';
import { useRow, useSync } from '@/lib/sync/hooks';

import { filterItems, type Checklist } from '../checklist';
import { appendItems } from '../itemActions';
import { ItemComposer } from '../ItemComposer';
import { ChecklistMenu } from './ChecklistMenu';
import { ItemList, type ItemListHandle } from './ItemList';
import { ItemSheets, type ItemSheetName, type ItemSheetState } from './ItemSheets';

export function ChecklistRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ChecklistScreen key={id} checklistId={id} />;
}

export function ChecklistScreen({ checklistId }: { checklistId: string }): ReactElement {
  const checklist = useRow('checklist', checklistId);
  const itemList = useRef<ItemListHandle>(null);
  const [sheet, setSheet] = useState<ItemSheetState | null>(null);
  const openSheet = useCallback(
    (name: ItemSheetName, itemId: string) => setSheet({ name, itemId }),
    [],
  );

  if (!checklist) return <MissingScreen noun="list" />;
  return (
    <ScreenFrame
      topBar={<ChecklistMenu checklist={checklist} />}
      footer={
        <NewItemField checklist={checklist} onAdding={() => itemList.current?.revealNextItem()} />
      }
    >
      <ItemList ref={itemList} checklist={checklist} onOpenSheet={openSheet} />
      {sheet && <ItemSheets {...sheet} onChange={(name) => setSheet({ ...sheet, name })} />}
    </ScreenFrame>
  );
}

interface NewItemFieldProps {
  checklist: Checklist;
  onAdding(): void;
}

function NewItemField({ checklist, onAdding }: NewItemFieldProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const [text, setText] = useState('');
  const getItemCount = (): number =>
    filterItems(sync.getTable('checklistItem'), checklist.id).length;
  const [startedEmpty] = useState(() => getItemCount() === 0);

  return (
    <>
      <ItemComposer
        text={text}
        onChangeText={setText}
        autoFocus={startedEmpty}
        getItemCount={getItemCount}
        onAdd={(texts) => {
          onAdding();
          return appendItems(sync, checklist, texts, clock.getNow());
        }}
      />
      <DiscardGuard isDirty={text.trim() !== ''} />
    </>
  );
}

import { useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { View } from 'react-native';

import { Button, IconButton, ListRow, RowGroup, Sheet, StepScreen } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { expireToast, showToast } from '@/lib/toast';
import { generateId } from '@/utils/generateId';

import { ItemComposer } from '../ItemComposer';
import { parseItemLines } from '../itemText';
import { DraftItemForm } from './DraftItemForm';
import { formatLeadTime, groupDraftItems, type DraftItem } from './draftItems';
import type { Occasion } from './occasion';
import { OccasionCard } from './OccasionCard';
import type { StepProps } from './StepProps';
import { formatRemainingAssists } from './useDrafting';

interface ReviewStepProps {
  step: StepProps;
  occasion: Occasion;
  isFromModel: boolean;
  remainingCount: number | null;
  items: DraftItem[];
  setItems: Dispatch<SetStateAction<DraftItem[]>>;
}

export function ReviewStep(props: ReviewStepProps): ReactElement {
  const { step, occasion, items, setItems } = props;
  const now = useNow();
  const [newText, setNewText] = useState('');
  const [editor, setEditor] = useState<{ item: DraftItem; isOpen: boolean } | null>(null);
  const closeEditor = (): void => setEditor(editor && { ...editor, isOpen: false });

  function addItems(texts: string[]): void {
    const defaults = { daysBefore: null, assigneeId: null, isTyped: true };
    const newItems = texts.map((text) => ({ ...defaults, key: generateId(), text }));
    setItems((current) => [...newItems, ...current]);
  }

  function saveItem(item: DraftItem): void {
    setItems((current) => current.map((each) => (each.key === item.key ? item : each)));
    closeEditor();
  }

  function removeItem(item: DraftItem): void {
    const index = items.indexOf(item);
    setItems((current) => current.filter((each) => each !== item));
    showToast({
      message: `${item.text}: removed.`,
      onUndo: () =>
        setItems((current) => [...current.slice(0, index), item, ...current.slice(index)]),
    });
  }

  /** Keeps text that was typed but not added yet. */
  function leaveStep(stepIndex: number): void {
    const { texts, remainder, error } = parseItemLines(newText, items.length);
    addItems(texts);
    setNewText(remainder);
    if (error) return showToast({ message: error });
    expireToast();
    step.onStepChange(stepIndex);
  }

  return (
    <StepScreen
      {...step}
      onStepChange={leaveStep}
      title="Here’s a first pass"
      subtitle={`${props.isFromModel ? 'Drafted by AI. ' : ''}Keep what helps, change the rest.`}
      footer={
        <Button
          size="large"
          label="Next: share and assign"
          onPress={() => leaveStep(step.stepIndex + 1)}
        />
      }
    >
      <View className="gap-2.5">
        <OccasionCard occasion={occasion} detail={formatRemainingAssists(props.remainingCount)} />
        <ItemComposer
          text={newText}
          onChangeText={setNewText}
          getItemCount={() => items.length}
          onAdd={addItems}
        />
      </View>
      {groupDraftItems(items, occasion, now).map((group) => (
        <RowGroup key={String(group.daysBefore)} label={formatLeadTime(group.daysBefore)}>
          {group.items.map((item) => (
            <ListRow
              key={item.key}
              title={item.text}
              accessibilityLabel={`Edit ${item.text}`}
              onPress={() => setEditor({ item, isOpen: true })}
              trailingControl={
                <View className="-mr-3">
                  <IconButton
                    variant="plain"
                    icon="close"
                    label={`Remove ${item.text}`}
                    onPress={() => removeItem(item)}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
      ))}
      {editor && (
        <Sheet isOpen={editor.isOpen} onClose={closeEditor} title="Edit item">
          <DraftItemForm item={editor.item} occasion={occasion} onSave={saveItem} />
        </Sheet>
      )}
    </StepScreen>
  );
}

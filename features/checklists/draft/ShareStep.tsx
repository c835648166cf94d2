import { useState, type ReactElement } from 'react';

import { Button, ListRow, RowGroup, StepScreen, TextField } from '@/components/ui';
import { AssigneeSheet } from '@/features/people/AssigneeSheet';
import { SharingField } from '@/features/people/SharingField';
import { useScopePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import { formatDay } from '@/utils/formatDate';

import { AssigneeButton } from '../AssigneeButton';
import type { NewItem } from '../itemActions';
import { describeInvalidText } from '../itemText';
import { computeDueAt, groupDraftItems, type DraftItem } from './draftItems';
import type { Occasion } from './occasion';
import type { StepProps } from './StepProps';

interface ShareStepProps {
  step: StepProps;
  occasion: Occasion;
  title: string;
  onTitleChange(title: string): void;
  scopeId: string;
  onScopeChange(scopeId: string): void;
  items: DraftItem[];
  onItemsChange(items: DraftItem[]): void;
  onSave(items: NewItem[]): Promise<void>;
}

export function ShareStep(props: ShareStepProps): ReactElement {
  const { occasion, title, scopeId, items } = props;
  const { clock } = useServices();
  const now = useNow();
  const people = useScopePeople(scopeId);
  const [picker, setPicker] = useState<{ item: DraftItem; isOpen: boolean } | null>(null);
  const titleError = describeInvalidText(title, 'Give the list a name.');
  const sortedItems = groupDraftItems(items, occasion, now).flatMap((group) => group.items);
  // An assignee who is not in the chosen circle counts as nobody.
  const findAssignee = (item: DraftItem) => people.find(({ id }) => id === item.assigneeId);

  function assignItem(key: string, assigneeId: string | null): void {
    props.onItemsChange(items.map((item) => (item.key === key ? { ...item, assigneeId } : item)));
  }

  function saveChecklist(): Promise<void> {
    return props.onSave(
      sortedItems.map((item) => ({
        text: item.text,
        assigneeId: findAssignee(item)?.id ?? null,
        dueAt: computeDueAt(occasion, item.daysBefore, clock.getNow())?.toISOString() ?? null,
      })),
    );
  }

  return (
    <StepScreen
      {...props.step}
      title="Share the load"
      subtitle="You can change any of this later."
      footer={
        <Button
          size="large"
          label="Save list"
          isDisabled={titleError !== null}
          onPress={saveChecklist}
        />
      }
    >
      <TextField
        label="List name"
        returnKeyType="done"
        value={title}
        error={titleError}
        onChangeText={props.onTitleChange}
      />
      <SharingField scopeId={scopeId} onChange={props.onScopeChange} />
      {sortedItems.length > 0 && (
        <RowGroup label="Who does what">
          {sortedItems.map((item) => {
            const dueAt = computeDueAt(occasion, item.daysBefore, now);
            return (
              <ListRow
                key={item.key}
                title={item.text}
                subtitle={dueAt && formatDay(dueAt, now)}
                trailingControl={
                  <AssigneeButton
                    itemText={item.text}
                    assignee={findAssignee(item)}
                    onPress={() => setPicker({ item, isOpen: true })}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
      {picker && (
        <AssigneeSheet
          isOpen={picker.isOpen}
          onClose={() => setPicker({ ...picker, isOpen: false })}
          scopeId={scopeId}
          subtitle={picker.item.text}
          assigneeId={findAssignee(picker.item)?.id ?? null}
          onChange={(assigneeId) => assignItem(picker.item.key, assigneeId)}
        />
      )}
    </StepScreen>
  );
}

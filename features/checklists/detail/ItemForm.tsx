import { addDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow, DateTimeField } from '@/components/ui';
import { setClockTime } from '@/features/nudges/quietHours';
import { useNow, useServices } from '@/lib/runtime';
import { buildUpdate } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';
import { useAsyncPress } from '@/lib/useAsyncPress';

import { DEFAULT_DUE_CLOCK_TIME, type ChecklistItem } from '../checklist';
import { deleteItem } from '../itemActions';
import { describeInvalidText, normalizeText } from '../itemText';
import { ItemTextField } from '../ItemTextField';

interface ItemFormProps {
  item: ChecklistItem;
  onDone(): void;
  onSnooze(): void;
}

export function ItemForm({ item, onDone, onSnooze }: ItemFormProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  // Undefined until edited. Saving an untouched field would overwrite another member's edit.
  const [text, setText] = useState<string>();
  const [dueAt, setDueAt] = useState<Date | null>();
  const [errors, setErrors] = useState<{ text?: string | null; dueAt?: string | null }>({});
  const savedDueAt = item.dueAt ? new Date(item.dueAt) : null;
  const canSnooze = !item.done && savedDueAt !== null && savedDueAt <= now;

  async function saveItem(onSaved: () => void): Promise<void> {
    const newErrors = {
      text: describeInvalidText(text ?? item.text, 'Say what needs doing.'),
      dueAt: dueAt && dueAt <= clock.getNow() ? 'Choose a time that’s still ahead.' : null,
    };
    setErrors(newErrors);
    if (newErrors.text ?? newErrors.dueAt) return;

    const changes = {
      ...(text !== undefined && { text: normalizeText(text) }),
      ...(dueAt !== undefined && { dueAt: dueAt?.toISOString() ?? null, snoozedUntil: null }),
    };
    if (Object.keys(changes).length > 0) {
      await sync.enqueue(buildUpdate('checklistItem', item.id, changes));
    }
    onSaved();
  }
  const { isBusy, handlePress: submitForm } = useAsyncPress(() => saveItem(onDone));

  return (
    <>
      <ItemTextField
        value={text ?? item.text}
        error={errors.text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
      <DateTimeField
        mode="datetime"
        label="Due"
        placeholder="No due date"
        value={dueAt === undefined ? savedDueAt : dueAt}
        initialValue={setClockTime(addDays(now, 1), DEFAULT_DUE_CLOCK_TIME)}
        error={errors.dueAt}
        onChange={setDueAt}
        onClear={() => setDueAt(null)}
      />
      <View className="gap-2">
        <Button size="large" label="Save" isBusy={isBusy} onPress={submitForm} />
        <ButtonRow>
          {canSnooze && (
            <Button variant="secondary" label="Snooze" onPress={() => saveItem(onSnooze)} />
          )}
          <Button
            variant="destructive"
            label="Delete item"
            onPress={() => {
              onDone();
              return deleteItem(sync, item);
            }}
          />
        </ButtonRow>
      </View>
    </>
  );
}

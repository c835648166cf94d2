import { useState, type ReactElement } from 'react';

import { Button, ChoiceChips, Field } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { formatLongDate } from '@/utils/formatDate';

import { describeInvalidText, normalizeText } from '../itemText';
import { ItemTextField } from '../ItemTextField';
import { computeDueAt, formatShortLeadTime, type DraftItem } from './draftItems';
import type { Occasion } from './occasion';

const COMMON_LEAD_DAYS = [21, 14, 7, 3, 1, 0];

interface DraftItemFormProps {
  item: DraftItem;
  occasion: Occasion;
  onSave(item: DraftItem): void;
}

export function DraftItemForm({ item, occasion, onSave }: DraftItemFormProps): ReactElement {
  const now = useNow();
  const [text, setText] = useState(item.text);
  const [daysBefore, setDaysBefore] = useState(item.daysBefore);
  const [error, setError] = useState<string | null>(null);
  const dueAt = computeDueAt(occasion, daysBefore, now);
  const leadDays = [...new Set([...COMMON_LEAD_DAYS, item.daysBefore ?? 0])]
    .filter((days) => computeDueAt(occasion, days, now))
    .sort((first, second) => second - first);

  function saveItem(): void {
    const message = describeInvalidText(text, 'Say what needs doing.');
    setError(message);
    if (!message) onSave({ ...item, text: normalizeText(text), daysBefore });
  }

  return (
    <>
      <ItemTextField value={text} error={error} onChangeText={setText} onSubmitEditing={saveItem} />
      {leadDays.length > 0 && (
        <Field
          label="How long before"
          hint={dueAt ? `Due ${formatLongDate(dueAt)}` : 'No due date'}
        >
          <ChoiceChips
            label="How long before"
            options={[null, ...leadDays].map((value) => ({
              value,
              label: formatShortLeadTime(value),
            }))}
            value={dueAt ? daysBefore : null}
            onChange={setDaysBefore}
          />
        </Field>
      )}
      <Button size="large" label="Save" onPress={saveItem} />
    </>
  );
}

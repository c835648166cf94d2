import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text, TextButton, TextField } from '@/components/ui';
import { getPersonLabel } from '@/features/people/people';
import { useNow, useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRow } from '@/lib/sync/hooks';
import { useAsyncPress } from '@/lib/useAsyncPress';
import { formatDayAndTime } from '@/utils/formatDate';

import { formatMomentInSentence } from './formatTask';
import { RemovableChip } from './quickAdd/RemovableChip';
import { useQuickAdd } from './quickAdd/useQuickAdd';
import { deriveDueAt, formatRepeat } from './recurrence';
import { titleSchema } from './task';
import { createTask } from './taskActions';

/** Bounds the parsing of pasted text. A title is much shorter, and gets its own message. */
const MAX_TEXT_LENGTH = 1000;

/** `onDone` closes the sheet around the form. */
export function QuickAddForm({ onDone }: { onDone(): void }): ReactElement {
  const session = useSession();
  const { clock } = useServices();
  const now = useNow();
  const { text, parsed, scopeId, buildFields, setText, ignorePart } = useQuickAdd();
  const circle = useRow('circle', scopeId);
  const [error, setError] = useState<string | undefined>();
  const { dueAt, repeat, assignee } = parsed;

  const submit = useAsyncPress(async () => {
    const fields = buildFields();
    const titleIssue = titleSchema.safeParse(fields.title).error?.issues[0];
    if (titleIssue) return setError(titleIssue.message);
    await createTask(session, fields, clock.getNow());
    setText('');
    onDone();
  });

  function openFullForm(): void {
    onDone();
    router.push('/tasks/new?source=quick-add');
  }

  function getHint(): string | undefined {
    if (parsed.hasUnsupportedRepeat)
      return 'A task can repeat every 1 to 365 days, or monthly. For several days a week, add one for each day.';
    return repeat && !dueAt
      ? `First due ${formatMomentInSentence(deriveDueAt(now, repeat), now)}.`
      : undefined;
  }

  return (
    <View className="gap-2.5">
      <TextField
        label="New task"
        isLabelHidden
        placeholder="Bins out every Thursday 7pm"
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        error={error}
        hint={getHint()}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={submit.handlePress}
      >
        {(dueAt ?? repeat ?? assignee) && (
          <View className="-mt-2 flex-row flex-wrap gap-x-1.5 px-3.5 pb-1">
            {dueAt && (
              <RemovableChip
                icon="time-outline"
                tint="green"
                label={formatDayAndTime(dueAt, now)}
                onRemove={() => ignorePart('dueAt')}
              />
            )}
            {repeat && (
              <RemovableChip
                icon="repeat-outline"
                tint="yellow"
                label={formatRepeat(repeat)}
                onRemove={() => ignorePart('repeat')}
              />
            )}
            {assignee && (
              <RemovableChip
                icon="person-outline"
                tint="blue"
                label={getPersonLabel(assignee)}
                onRemove={() => ignorePart('assignee')}
              />
            )}
          </View>
        )}
      </TextField>
      <View className="flex-row flex-wrap items-center justify-between gap-3 px-1">
        <Text variant="secondary" className="shrink">
          {circle ? `Shared with ${circle.name}` : 'Only you will see this'}
        </Text>
        <TextButton label="More options" onPress={openFullForm} />
      </View>
      <Button size="large" label="Add task" isBusy={submit.isBusy} onPress={submit.handlePress} />
    </View>
  );
}

import { addDays, addHours, startOfHour } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { ChoiceChips, DateTimeField, Field, FormTextField } from '@/components/ui';
import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import { postponeInstant, type QuietHours } from '@/features/nudges/quietHours';
import { useNow } from '@/lib/runtime';
import { useProfile, useRows } from '@/lib/sync/hooks';

import { formatMomentInSentence } from '../formatTask';
import type { Task } from '../task';
import { REPEAT_CHOICES, resolveDueAt, type TaskFormValues } from './taskFormValues';

const BASIS_CHOICES = [
  {
    value: 'completion',
    label: 'When it’s done',
    hint: 'Do it later, and the next one moves later too.',
  },
  {
    value: 'schedule',
    label: 'A fixed schedule',
    hint: 'It keeps its day, whenever it gets done.',
  },
] as const;

interface ScheduleFieldsProps {
  control: Control<TaskFormValues>;
  stored?: Task;
}

/** `quietHours` is null if the nudges go to someone else, whose quiet hours are not synced. */
function describeFirstNudge(
  dueAt: Date | null,
  quietHours: QuietHours | null,
  now: Date,
): string | undefined {
  if (!dueAt) return 'Without a date, it waits on your list and never nudges.';
  if (dueAt <= now || !quietHours) return undefined;
  const fireAt = postponeInstant(dueAt, quietHours);
  const moment = formatMomentInSentence(fireAt, now);
  return fireAt > dueAt
    ? `That’s in your quiet hours, so the nudge waits until ${moment}.`
    : `First nudge: ${moment}.`;
}

export function ScheduleFields({ control, stored }: ScheduleFieldsProps): ReactElement {
  const now = useNow();
  const profile = useProfile();
  const members = useRows('circleMember');
  const values = useWatch({ control, compute: (current: TaskFormValues) => current });
  const due = useController({ control, name: 'dueAt' });
  const lastDone = useController({ control, name: 'lastDoneAt' });
  const { field: repeatChoice } = useController({ control, name: 'repeatChoice' });
  const { field: repeatBasis } = useController({ control, name: 'repeatBasis' });

  const dueAt = resolveDueAt(values, stored, now);
  const isRecipient = isNudgeRecipient(
    { ...values, ownerId: stored?.ownerId ?? profile.id },
    profile.id,
    members,
  );

  return (
    <>
      <DateTimeField
        mode="datetime"
        label="Due"
        placeholder="Anytime"
        value={dueAt}
        initialValue={startOfHour(addHours(now, 2))}
        hint={describeFirstNudge(dueAt, isRecipient ? profile : null, now)}
        error={due.fieldState.error?.message}
        onChange={due.field.onChange}
        onClear={values.dueAt ? () => due.field.onChange(null) : undefined}
      />
      <Field label="Repeat">
        <ChoiceChips
          label="Repeat"
          options={REPEAT_CHOICES}
          value={repeatChoice.value}
          onChange={repeatChoice.onChange}
        />
      </Field>
      {values.repeatChoice === 'custom' && (
        <FormTextField
          control={control}
          name="customDays"
          label="Days between repeats"
          placeholder="1 to 365"
          keyboardType="number-pad"
          returnKeyType="done"
        />
      )}
      {values.repeatChoice !== 'never' && (
        <>
          <Field
            label="Count the next one from"
            hint={BASIS_CHOICES.find((choice) => choice.value === repeatBasis.value)?.hint}
          >
            <ChoiceChips
              label="Count the next one from"
              options={BASIS_CHOICES}
              value={repeatBasis.value}
              onChange={repeatBasis.onChange}
            />
          </Field>
          <DateTimeField
            mode="date"
            label="Last done"
            placeholder="Optional"
            value={lastDone.field.value}
            initialValue={addDays(now, -1)}
            error={lastDone.fieldState.error?.message}
            onChange={lastDone.field.onChange}
            onClear={() => lastDone.field.onChange(null)}
          />
        </>
      )}
    </>
  );
}

import { addWeeks } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { ChoiceChips, DateTimeField, Field, FormTextField } from '@/components/ui';
import { AudienceFields } from '@/features/calendars/AudienceFields';
import { formatDate } from '@/utils/formatDate';
import { formatCount } from '@/utils/text';

import type { EventFormValues } from './eventForm';
import { describeInvalidRepeat, listWeeklyRepeats, moveStart } from './timeDraft';

const DEFAULT_REPEAT_WEEK_COUNT = 11;

interface FieldsProps {
  control: Control<EventFormValues>;
}

/** The title, times and location. */
export function EventDetailFields({ control }: FieldsProps): ReactElement {
  const {
    field: { value: times, onChange },
    fieldState,
  } = useController({ control, name: 'times' });
  const mode = times.allDay ? 'date' : 'datetime';

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Dentist, party, trip…"
        autoComplete="off"
        returnKeyType="done"
      />
      <ChoiceChips
        label="Length"
        layout="fill"
        options={[
          { value: false, label: 'At a time' },
          { value: true, label: 'All day' },
        ]}
        value={times.allDay}
        onChange={(allDay) => onChange({ ...times, allDay })}
      />
      <DateTimeField
        label={times.allDay ? 'First day' : 'Start'}
        mode={mode}
        value={times.start}
        onChange={(start) => onChange(moveStart(times, start))}
      />
      <DateTimeField
        label={times.allDay ? 'Last day' : 'End'}
        mode={mode}
        value={times.end}
        error={fieldState.error?.message}
        onChange={(end) => onChange({ ...times, end })}
      />
      <FormTextField
        control={control}
        name="location"
        label="Place"
        placeholder="Optional"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}

export function EventRepeatFields({ control }: FieldsProps): ReactElement {
  const times = useWatch({ control, name: 'times' });
  const {
    field: { value: repeatUntil, onChange },
    fieldState,
  } = useController({ control, name: 'repeatUntil' });

  function describeRepeat(lastDay: Date): string {
    const dateCount = formatCount(listWeeklyRepeats(times, lastDay).length, 'date');
    return `Every ${formatDate(times.start, { weekday: 'long' })}, ${dateCount} in all.`;
  }

  return (
    <>
      <Field label="Repeat">
        <ChoiceChips
          label="Repeat"
          layout="fill"
          options={[
            { value: false, label: 'Just once' },
            { value: true, label: 'Every week' },
          ]}
          value={repeatUntil !== null}
          onChange={(isWeekly) =>
            onChange(
              isWeekly ? (repeatUntil ?? addWeeks(times.start, DEFAULT_REPEAT_WEEK_COUNT)) : null,
            )
          }
        />
      </Field>
      {repeatUntil && (
        <DateTimeField
          label="Until"
          mode="date"
          value={repeatUntil}
          hint={describeInvalidRepeat(times, repeatUntil) ?? describeRepeat(repeatUntil)}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    </>
  );
}

export function EventAudienceFields({
  control,
  canChangeScope,
}: FieldsProps & { canChangeScope?: boolean }): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'audience' });
  return (
    <AudienceFields
      peopleLabel="Who’s going"
      canChangeScope={canChangeScope}
      value={value}
      onChange={onChange}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useNow, useServices } from '@/lib/runtime';
import { formatDay, formatTime } from '@/utils/formatDate';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { SelectButton } from './SelectField';

type Part = 'date' | 'time';

interface DateTimeFieldProps extends Omit<FieldProps, 'children'> {
  mode: Part | 'datetime';
  value: Date | null;
  onChange(value: Date): void;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** The value that an empty field takes when it is opened. Defaults to now. */
  initialValue?: Date;
  /** Adds a button that empties the field. */
  onClear?(): void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  placeholder,
  initialValue,
  onClear,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DatePicker, localization } = useServices();
  const now = useNow();
  const [openPart, setOpenPart] = useState<Part | null>(null);
  const { label, error } = fieldProps;

  const datetimeParts: Part[] = value ? ['date', 'time'] : ['date'];
  const getPartLabel = (part: Part): string => (mode === 'datetime' ? `${label} ${part}` : label);

  function togglePart(part: Part): void {
    Keyboard.dismiss();
    if (!value) onChange(initialValue ?? now);
    setOpenPart(part === openPart ? null : part);
  }

  function clearValue(): void {
    setOpenPart(null);
    onClear?.();
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          {(mode === 'datetime' ? datetimeParts : [mode]).map((part) => (
            <View key={part} className="grow">
              <SelectButton
                label={getPartLabel(part)}
                value={value && (part === 'date' ? formatDay(value, now) : formatTime(value))}
                placeholder={placeholder}
                hasError={Boolean(error)}
                isActive={part === openPart}
                onPress={() => togglePart(part)}
              />
            </View>
          ))}
        </View>
        {value && onClear && (
          <IconButton variant="plain" icon="close" label={`Clear ${label}`} onPress={clearValue} />
        )}
      </View>
      {openPart && value && (
        <DatePicker
          mode={openPart}
          label={getPartLabel(openPart)}
          value={value}
          uses24HourClock={localization.getPreferences().uses24HourClock}
          onChange={onChange}
          onClose={() => setOpenPart(null)}
        />
      )}
    </Field>
  );
}

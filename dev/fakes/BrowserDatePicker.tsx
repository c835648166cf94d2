import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';

import { useColors, useScheme } from '@/components/ui';
import type { DatePickerProps } from '@/services/datePicker/DatePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ mode, label, value, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();

  function changeValue(text: string): void {
    const parts = {
      date: format(value, INPUT_FORMATS.date),
      time: format(value, INPUT_FORMATS.time),
    };
    parts[mode] = text;
    const newValue = parse(`${parts.date} ${parts.time}`, 'yyyy-MM-dd HH:mm', value);
    if (isValid(newValue)) onChange(newValue);
  }

  return (
    <input
      key={label}
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => changeValue(event.target.value)}
      style={{
        colorScheme: useScheme(),
        padding: 14,
        borderRadius: 18,
        background: colors['surface-inset'],
        color: colors.foreground,
        font: '17px Outfit_400Regular',
      }}
    />
  );
}

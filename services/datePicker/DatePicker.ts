import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  uses24HourClock: boolean;
  /** Receives `value` with its date or its time replaced, according to `mode`. */
  onChange(value: Date): void;
  /** Called when a picker that is a dialog closes. An inline picker stays until it is unmounted. */
  onClose(): void;
}

export type DatePicker = ComponentType<DatePickerProps>;

import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { PALETTE } from '@/constants/theme';

import type { DatePickerProps } from './DatePicker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** A dialog on Android, and an inline calendar or wheel on iOS. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { primary } = PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
  // Android reopens its dialog, losing the selection, whenever a callback's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback((_: unknown, value: Date) => {
    if (Platform.OS === 'android') latestProps.current.onClose();
    latestProps.current.onChange(value);
  }, []);

  return (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      accessibilityLabel={props.label}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[props.mode] : 'default'}
      accentColor={primary}
      style={{ alignSelf: 'center' }}
      is24Hour={props.uses24HourClock}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

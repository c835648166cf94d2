import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NOW } from '@/test-support/factories';

import type { DatePickerProps } from './DatePicker';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

const CHOSEN_DATE = new Date('2027-03-12T09:41:00-05:00');

function buildProps(): DatePickerProps {
  return {
    mode: 'date',
    label: 'Due date',
    value: NOW,
    uses24HourClock: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

function getNativeProps() {
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

test('a choice closes the dialog on Android, and leaves the inline picker open on iOS', () => {
  const props = buildProps();
  render(<NativeDatePicker {...props} />);

  getNativeProps().onValueChange({}, CHOSEN_DATE);

  expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE);
  expect(props.onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a dismissal closes the picker without a change', () => {
  const props = buildProps();
  render(<NativeDatePicker {...props} />);

  getNativeProps().onDismiss();

  expect(props.onClose).toHaveBeenCalled();
  expect(props.onChange).not.toHaveBeenCalled();
});

test('the native callbacks keep their identity across renders', () => {
  render(<NativeDatePicker {...buildProps()} />);
  const { onValueChange, onDismiss } = getNativeProps();

  screen.rerender(<NativeDatePicker {...buildProps()} />);

  expect(getNativeProps().onValueChange).toBe(onValueChange);
  expect(getNativeProps().onDismiss).toBe(onDismiss);
});

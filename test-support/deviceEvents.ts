import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';

/** Calls the listeners that were added to the preset's `AppState` mock during this test. */
export function emitAppState(state: AppStateStatus): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}

export function pressHardwareBack(): void {
  act(() => void DeviceEventEmitter.emit('hardwareBackPress'));
}

/** `height` 0 hides the keyboard. */
export function emitKeyboardHeight(height: number): void {
  const eventName = height > 0 ? 'keyboardDidShow' : 'keyboardDidHide';
  act(() => void DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

/** Defines `tests` under the Android preset only. */
export function describeOnAndroid(name: string, tests: () => void): void {
  if (Platform.OS === 'android') describe(name, tests);
}

import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { emitKeyboardHeight } from '@/test-support/deviceEvents';

import { useKeyboardHeight } from './useKeyboardHeight';

jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 0, bottom: 48, left: 0 });

const COVERED_HEIGHT = Platform.select({ ios: 300, android: 348 });

afterEach(() => emitKeyboardHeight(0));

test('the height runs from the bottom of the screen', () => {
  const { result } = renderHook(useKeyboardHeight);

  emitKeyboardHeight(300);

  expect(result.current).toBe(COVERED_HEIGHT);
});

test('a keyboard that was open before the mount counts', () => {
  renderHook(useKeyboardHeight);
  emitKeyboardHeight(300);

  expect(renderHook(useKeyboardHeight).result.current).toBe(COVERED_HEIGHT);
});

test('the height is 0 once the keyboard has closed', () => {
  const { result } = renderHook(useKeyboardHeight);
  emitKeyboardHeight(300);

  emitKeyboardHeight(0);

  expect(result.current).toBe(0);
});

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { expireToast, showToast, TOAST_DURATION_MS } from '@/lib/toast';
import { emitKeyboardHeight } from '@/test-support/deviceEvents';
import { advanceTime, renderRouter } from '@/test-support/renderRouter';

import { ToastHost } from './ToastHost';

async function renderToast() {
  await renderRouter({ index: ToastHost });
  act(() => showToast({ message: 'Task deleted.', onUndo: jest.fn() }));
}

afterEach(() => {
  act(expireToast);
  emitKeyboardHeight(0);
});

test('a toast expires', async () => {
  await renderToast();

  await advanceTime(TOAST_DURATION_MS);

  expect(screen.queryByText('Task deleted.')).toBeNull();
});

test('a toast stays longer while a screen reader is on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await renderToast();

  await advanceTime(TOAST_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a toast is drawn above the keyboard', async () => {
  await renderToast();

  emitKeyboardHeight(300);

  const { style } = screen.UNSAFE_getByProps({ role: 'status' }).props;
  expect(StyleSheet.flatten(style).bottom).toBeGreaterThan(300);
});

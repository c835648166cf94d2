import { act } from '@testing-library/react-native';
import { renderRouter as renderRouterSync } from 'expo-router/testing-library';

// expo-router's testing library mocks Reanimated in a way that stops sheets from opening.
jest.dontMock('react-native-reanimated');

/** Runs the pending promises, and the fake timers of the next `durationMs`. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders routes on fake timers, and waits for the promises that their effects started. */
export async function renderRouter(...args: Parameters<typeof renderRouterSync>): Promise<void> {
  renderRouterSync(...args);
  await advanceTime(0);
}

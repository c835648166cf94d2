import { emitAppState } from '@/test-support/deviceEvents';

import { createSystemClock } from './createSystemClock';

jest.useFakeTimers();

test('a listener is called every 30 seconds until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createSystemClock().subscribe(listener);

  jest.advanceTimersByTime(60_000);
  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a listener is called on return to the foreground', () => {
  const listener = jest.fn();
  createSystemClock().subscribe(listener);

  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

import { addEventListener, refresh, type NetInfoState } from '@react-native-community/netinfo';

import { emitAppState } from '@/test-support/deviceEvents';

import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';

function emitConnection(isConnected: boolean | null) {
  jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a reported isConnected of %s reads as %s', (reported, expected) => {
  const network = createNativeNetworkMonitor();

  emitConnection(reported);

  expect(network.isConnected()).toBe(expected);
});

test('listeners are called only for a change', () => {
  const listener = jest.fn();
  createNativeNetworkMonitor().subscribe(listener);

  emitConnection(false);
  emitConnection(false);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the connection is read again on return to the foreground', () => {
  createNativeNetworkMonitor();

  emitAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});

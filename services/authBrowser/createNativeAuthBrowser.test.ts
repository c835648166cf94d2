import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createNativeAuthBrowser } from './createNativeAuthBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'https://provider.test/authorize?state=s';
const RETURN_URL = 'porchlight://oauth';

function openWithResult(result: object) {
  (openAuthSessionAsync as jest.Mock).mockResolvedValue(result);
  return createNativeAuthBrowser().open(AUTHORIZATION_URL, RETURN_URL);
}

it("waits for the app's URL", async () => {
  await openWithResult({ type: 'cancel' });

  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, RETURN_URL);
});

it('returns the redirect only where no deep link delivers it', async () => {
  const url = `${RETURN_URL}?code=c`;

  expect(await openWithResult({ type: 'success', url })).toBe(Platform.OS === 'ios' ? url : null);
});

it.each(['cancel', 'dismiss'])('returns null after %s', async (type) => {
  expect(await openWithResult({ type })).toBeNull();
});

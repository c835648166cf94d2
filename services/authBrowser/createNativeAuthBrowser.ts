import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { AuthBrowser } from './AuthBrowser';

/**
 * `AuthRequest.promptAsync` cannot be used: it waits for the request's `redirectUri`, which is the
 * server's HTTPS callback, not the app's URL.
 */
export function createNativeAuthBrowser(): AuthBrowser {
  return {
    async open(authorizationUrl, returnUrl) {
      const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
      // Android also delivers the redirect as a deep link, which the router already opens.
      return result.type === 'success' && Platform.OS === 'ios' ? result.url : null;
    },
  };
}

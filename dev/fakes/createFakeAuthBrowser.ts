import type { AuthBrowser } from '@/services/authBrowser/AuthBrowser';

/** Leaves the page, so the redirect arrives as on an Android phone that has ended the app. */
export function createFakeAuthBrowser(): AuthBrowser {
  return {
    async open(authorizationUrl) {
      window.location.assign(authorizationUrl);
      return null;
    },
  };
}

import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { AppProviders } from '@/features/shell/AppProviders';
import { createOfflineSession } from '@/test-support/createOfflineSession';

import { OAuthButtons } from './OAuthButtons';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  digestStringAsync: async () => 'digest',
}));

const APPLE_CONFIG = {
  name: 'apple',
  authorizationUrl: 'https://provider.test/authorize',
  clientId: 'client',
  redirectUri: 'https://porchlight.test/auth/apple/callback',
  returnUrl: 'porchlight://oauth',
  scopes: ['name', 'email'],
  usesPkce: false,
  parameters: { response_mode: 'form_post' },
};

async function renderButtons(redirectUrl: string | null) {
  const { runtime, services } = await createOfflineSession();
  jest.spyOn(runtime.publicApi, 'request').mockResolvedValue([APPLE_CONFIG]);
  const openBrowser = jest.spyOn(services.authBrowser, 'open').mockResolvedValue(redirectUrl);
  const view = renderRouter({
    index: () => (
      <AppProviders runtime={runtime}>
        <OAuthButtons />
      </AppProviders>
    ),
    oauth: () => null,
  });
  const appleButton = await screen.findByRole('button', { name: 'Continue with Apple' });
  return { appleButton, openBrowser, view };
}

test('a provider that the server does not list has no button', async () => {
  await renderButtons(null);

  expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
});

test('a redirect that the browser returns is routed with its parameters', async () => {
  const { appleButton, view } = await renderButtons('porchlight://oauth?code=4%2F0A&state=s');

  fireEvent.press(appleButton);

  await waitFor(() => expect(view.getPathname()).toBe('/oauth'));
  expect(view.getSearchParams()).toEqual({ code: '4/0A', state: 's' });
});

test('scopes are separated by %20', async () => {
  const { appleButton, openBrowser } = await renderButtons(null);

  fireEvent.press(appleButton);

  await waitFor(() => expect(openBrowser).toHaveBeenCalled());
  expect(openBrowser.mock.calls[0]?.[0]).toContain('scope=name%20email');
});

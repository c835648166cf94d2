import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui';
import type { Schemas } from '@/lib/api/types';
import { useRuntime } from '@/lib/runtime';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { startAuthorization } from './pendingAuthorization';

const BUTTONS: Record<Schemas['ProviderName'], Omit<ButtonProps, 'onPress'>> = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple', variant: 'black' },
  google: { label: 'Continue with Google', icon: 'logo-google', variant: 'secondary' },
};

/** One button per provider that the server is configured for. */
export function OAuthButtons(): ReactElement {
  const { publicApi, services } = useRuntime();
  const { authBrowser, network, secureStore } = services;
  const { data: providers = [], refetch } = useQuery({
    queryKey: ['authProviders'],
    queryFn: () => publicApi.request('get', '/auth/providers', {}),
    retry: 3,
  });
  useForegroundEffect(() => void refetch({ cancelRefetch: false }));
  useEffect(() => network.subscribe(() => void refetch()), [network, refetch]);

  async function openProvider(provider: Schemas['ProviderConfig']): Promise<void> {
    const authorizationUrl = await startAuthorization(secureStore, provider);
    const redirectUrl = await authBrowser.open(authorizationUrl, provider.returnUrl);
    if (redirectUrl === null) return;
    const params = Object.fromEntries(new URL(redirectUrl).searchParams);
    router.push({ pathname: '/oauth', params });
  }

  return (
    <>
      {providers.map((provider) => (
        <Button
          key={provider.name}
          size="large"
          {...BUTTONS[provider.name]}
          onPress={() => openProvider(provider)}
        />
      ))}
    </>
  );
}

import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Schemas } from '@/lib/api/types';
import type { SecureStore } from '@/services/secureStore/SecureStore';

const STORAGE_KEY = 'pendingAuthorization';

/** The secrets of a sign-in that is open in the browser. Android can end the app meanwhile. */
export interface PendingAuthorization {
  provider: Schemas['ProviderName'];
  state: string;
  nonceSecret: string;
  codeVerifier?: string;
}

/** Stores the secrets of a new authorization request, and returns its URL. */
export async function startAuthorization(
  secureStore: SecureStore,
  config: Schemas['ProviderConfig'],
): Promise<string> {
  const nonceSecret = randomUUID() + randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret);
  const request = new AuthRequest({
    clientId: config.clientId,
    redirectUri: config.redirectUri,
    scopes: config.scopes,
    usePKCE: config.usesPkce,
    state: randomUUID(),
    extraParams: { ...config.parameters, nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: config.authorizationUrl });
  const pending: PendingAuthorization = {
    provider: config.name,
    state: request.state,
    nonceSecret,
    codeVerifier: request.codeVerifier,
  };
  await secureStore.setItem(STORAGE_KEY, JSON.stringify(pending));
  // URLSearchParams writes a space as "+", and Apple documents only "%20" between scopes.
  return url.replaceAll('+', '%20');
}

/** Returns null unless `state` belongs to the latest request that this phone started. */
export async function findAuthorization(
  secureStore: SecureStore,
  state: string | undefined,
): Promise<PendingAuthorization | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  const pending: PendingAuthorization | null = json === null ? null : JSON.parse(json);
  return pending && pending.state === state ? pending : null;
}

export function clearAuthorization(secureStore: SecureStore): Promise<void> {
  return secureStore.removeItem(STORAGE_KEY);
}

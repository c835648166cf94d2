import { UserFacingError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { Runtime } from '@/lib/runtime';

import { clearAuthorization, findAuthorization } from './pendingAuthorization';

const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];
/** The server waits up to 10 seconds each for the provider's token and keys. */
const EXCHANGE_TIMEOUT_MS = 30_000;

/** The query that the server's callback relays to the app. */
export type RedirectParams = Partial<Record<'code' | 'state' | 'error' | 'name', string>>;

export type RedirectOutcome =
  Schemas['SignedInReply'] | Schemas['EmailCodeReply'] | { status: 'cancelled' };

/** After a failure the secrets stay stored, so that a request lost offline can be repeated. */
export async function redeemRedirect(
  { publicApi, services }: Runtime,
  { code, state, error, name }: RedirectParams,
): Promise<RedirectOutcome> {
  if (error && CANCELLATION_ERRORS.includes(error)) return { status: 'cancelled' };

  // A link alone signs nobody in: someone else's code would put this phone in their account.
  const pending = await findAuthorization(services.secureStore, state);
  if (!pending) {
    throw new UserFacingError(
      'state matches no pending authorization.',
      'That sign-in is over, or it didn’t start on this phone. Please start again.',
    );
  }
  if (!code) {
    throw new UserFacingError(
      `The provider returned the error ${error} instead of a code.`,
      'That sign-in was turned down. Try again, or continue with email.',
    );
  }

  const { provider, nonceSecret, codeVerifier } = pending;
  const reply = await publicApi.request('post', '/auth/oauth', {
    body: { provider, code, nonceSecret, codeVerifier, name },
    timeoutMs: EXCHANGE_TIMEOUT_MS,
  });
  await clearAuthorization(services.secureStore);
  return reply;
}

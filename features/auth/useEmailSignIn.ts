import { useRuntime } from '@/lib/runtime';

import { writePendingEmail } from './pendingSignIn';

interface EmailSignIn {
  requestEmail(email: string): Promise<void>;
  /** `secret` is the code or the link's token. */
  verifySecret(email: string, secret: string): Promise<void>;
}

export function useEmailSignIn(): EmailSignIn {
  const { publicApi, sessions, services } = useRuntime();
  return {
    async requestEmail(email) {
      await publicApi.request('post', '/auth/email', { body: { email } });
      await writePendingEmail(services.storage, email);
    },
    async verifySecret(email, secret) {
      const body = { email, secret };
      const credentials = await publicApi.request('post', '/auth/verify', { body });
      await writePendingEmail(services.storage, null);
      await sessions.signIn(credentials);
    },
  };
}

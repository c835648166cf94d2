import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Screen, ScreenTitle, Skeleton } from '@/components/ui';
import { getUserMessage, NetworkError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { useRuntime } from '@/lib/runtime';

import { CodeStep } from '../CodeStep';
import { useEmailSignIn } from '../useEmailSignIn';
import { writePendingEmail } from '../pendingSignIn';
import { redeemRedirect, type RedirectParams } from './redeemRedirect';

function returnToWelcome(): void {
  router.dismissTo('/welcome');
}

export function OAuthReturnScreen(): ReactElement {
  const { code, state, error, name } = useLocalSearchParams<RedirectParams>();
  // A second redirect that arrives while this screen is open starts it again.
  return <RedirectResult key={state} code={code} state={state} error={error} name={name} />;
}

function RedirectResult(params: RedirectParams): ReactElement {
  const runtime = useRuntime();
  const { publicApi, sessions, services } = runtime;
  const { requestEmail } = useEmailSignIn();

  async function startSession({ token, userId }: Schemas['SignedInReply']): Promise<void> {
    await writePendingEmail(services.storage, null);
    await sessions.signIn({ token, userId });
  }

  const {
    data: outcome,
    error,
    mutate,
  } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn() {
      const result = await redeemRedirect(runtime, params);
      if (result.status === 'cancelled') returnToWelcome();
      else if (result.status === 'signed_in') await startSession(result);
      // The email also holds a link, which the email sign-in screen redeems for this address.
      else await writePendingEmail(services.storage, result.email);
      return result;
    },
  });
  useEffect(() => mutate(), [mutate]);

  if (error) {
    return (
      <Screen onBack={returnToWelcome}>
        <View className="grow justify-center">
          <EmptyState
            icon="key-outline"
            tint="yellow"
            title="Not signed in yet"
            message={getUserMessage(error)}
          >
            {error instanceof NetworkError ? (
              <Button label="Try again" onPress={() => mutate()} />
            ) : (
              <Button label="Start again" onPress={returnToWelcome} />
            )}
          </EmptyState>
        </View>
      </Screen>
    );
  }

  if (outcome?.status === 'email_code_required') {
    const { email, ticket } = outcome;
    return (
      <CodeStep
        email={email}
        onVerify={async (secret) =>
          startSession(
            await publicApi.request('post', '/auth/oauth/verify', { body: { ticket, secret } }),
          )
        }
        onResend={() => requestEmail(email)}
        onBack={returnToWelcome}
      />
    );
  }

  return (
    <Screen onBack={null}>
      <ScreenTitle overline="One moment" title="Signing you in" />
      <Skeleton cardCount={1} />
    </Screen>
  );
}

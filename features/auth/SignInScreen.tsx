import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Screen, ScreenTitle, Skeleton } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';
import { useServices } from '@/lib/runtime';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { readPendingEmail } from './pendingSignIn';
import { useEmailSignIn } from './useEmailSignIn';

type Step =
  | { name: 'email'; email: string }
  | { name: 'code'; email: string; error?: string }
  | { name: 'redeemingLink' }
  | { name: 'emailForLink'; linkToken: string };

export function SignInScreen(): ReactElement {
  const linkToken = useLocalSearchParams<{ '#'?: string }>()['#'];
  // A link that arrives while this screen is open starts the flow again.
  return <SignInSteps key={linkToken} linkToken={linkToken} />;
}

function SignInSteps({ linkToken }: { linkToken: string | undefined }): ReactElement {
  const { storage } = useServices();
  const { requestEmail, verifySecret } = useEmailSignIn();
  const [step, setStep] = useState<Step>(
    linkToken ? { name: 'redeemingLink' } : { name: 'email', email: '' },
  );

  async function redeemLink(email: string, token: string): Promise<void> {
    await verifySecret(email, token).catch((error) =>
      setStep({ name: 'code', email, error: getUserMessage(error) }),
    );
  }

  // A link alone signs nobody in: someone else's link would put this phone in their account.
  const openLink = useEffectEvent((token: string, pendingEmail: string | null) => {
    if (pendingEmail === null) setStep({ name: 'emailForLink', linkToken: token });
    else void redeemLink(pendingEmail, token);
  });
  useEffect(() => {
    if (linkToken) void readPendingEmail(storage).then((email) => openLink(linkToken, email));
  }, [linkToken, storage]);

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          subtitle="We’ll send a link and a code. New here? This makes your account too."
          submitLabel="Send my code"
          onSubmit={async (email) => {
            await requestEmail(email);
            setStep({ name: 'code', email });
          }}
        />
      );
    case 'emailForLink':
      return (
        <EmailStep
          initialEmail=""
          subtitle="Enter the address that this link was sent to."
          submitLabel="Sign in"
          onSubmit={(email) => redeemLink(email, step.linkToken)}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          initialError={step.error}
          onVerify={(code) => verifySecret(step.email, code)}
          onResend={() => requestEmail(step.email)}
          onBack={() => setStep({ name: 'email', email: step.email })}
        />
      );
    case 'redeemingLink':
      return (
        <Screen>
          <ScreenTitle title="Signing you in" />
          <Skeleton cardCount={1} />
        </Screen>
      );
  }
}

import { useState, type ReactElement } from 'react';

import { Button, Screen, ScreenTitle, TextField, useHardwareBack } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  initialError?: string | null;
  onVerify(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

function isCompleteCode(text: string): boolean {
  return text.replace(/[\s\-–—]/g, '').length === CODE_LENGTH;
}

export function CodeStep({
  email,
  initialError = null,
  onVerify,
  onResend,
  onBack,
}: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const [error, setError] = useState(initialError);
  const [isVerifying, setIsVerifying] = useState(false);
  useHardwareBack(true, onBack);

  async function verifyCode(text: string): Promise<void> {
    if (isVerifying) return;
    if (!isCompleteCode(text)) return setError(`The code has ${CODE_LENGTH} digits.`);
    setIsVerifying(true);
    await onVerify(text).catch((failure) => setError(getUserMessage(failure)));
    setIsVerifying(false);
  }

  function changeCode(text: string): void {
    setCode(text);
    setError(null);
    if (isCompleteCode(text)) void verifyCode(text);
  }

  async function resendCode(): Promise<void> {
    await onResend();
    changeCode('');
    showToast({ message: 'A new code is on its way.' });
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button
            size="large"
            label="Sign in"
            isBusy={isVerifying}
            onPress={() => verifyCode(code)}
          />
          <Button variant="ghost" label="Send a new code" onPress={resendCode} />
        </>
      }
    >
      <ScreenTitle
        title="Check your email"
        subtitle={`We sent a link and a code to ${email}. Either one signs you in.`}
      />
      <TextField
        label="6-digit code"
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => verifyCode(code)}
        error={error}
        hint="It works for 15 minutes."
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={{ fontSize: 26, letterSpacing: 6, textAlign: 'center' }}
      />
    </Screen>
  );
}

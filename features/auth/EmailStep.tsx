import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Screen, ScreenTitle } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';

const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address like name@example.com.'),
});

interface EmailStepProps {
  initialEmail: string;
  subtitle: string;
  submitLabel: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailStep({
  initialEmail,
  subtitle,
  submitLabel,
  onSubmit,
}: EmailStepProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    onSubmit(email).catch((error) => setError('email', { message: getUserMessage(error) })),
  );

  return (
    <Screen
      footer={
        <Button
          size="large"
          label={submitLabel}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ScreenTitle title="What’s your email?" subtitle={subtitle} />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => formState.isSubmitting || submitForm()}
      />
    </Screen>
  );
}

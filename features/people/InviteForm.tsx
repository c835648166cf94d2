import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Notice } from '@/components/ui';
import { ApiError, getUserMessage } from '@/lib/api/errors';

import type { Invite } from './invites';
import { useOnlineCommand } from './useOnlineCommand';

interface InviteFormProps {
  circleId: string;
  onCreated(invite: Invite): void;
}

/** The server validates the address and enforces the limits, so its messages are shown as sent. */
export function InviteForm({ circleId, onCreated }: InviteFormProps): ReactElement {
  const runOnlineCommand = useOnlineCommand();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { email: '' } });
  const formError = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ email }) => {
    const body = { circleId, email: email.trim() || null };
    try {
      onCreated(await runOnlineCommand((api) => api.request('post', '/invites', { body })));
    } catch (error) {
      const isEmailError = error instanceof ApiError && error.body.field === 'email';
      setError(isEmailError ? 'email' : 'root', { message: getUserMessage(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Their email (optional)"
        hint="You’ll get a code and a link to share. Add an email and we’ll send them too."
        placeholder="name@example.com"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => formState.isSubmitting || submitForm()}
      />
      {formError && (
        <Notice role="alert" tint="orange" icon="information-circle-outline" message={formError} />
      )}
      <Button
        size="large"
        label="Create invite"
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

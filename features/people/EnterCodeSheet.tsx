import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet, type SheetProps } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';

import { useInviteActions } from './useInviteActions';

const codeSchema = z.object({ code: z.string().trim().min(1, 'Enter the code from your invite.') });

type EnterCodeSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'>;

export function EnterCodeSheet({ isOpen, onClose }: EnterCodeSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Join a circle"
      subtitle="Type the code you were given, or paste its link"
    >
      <CodeForm onJoined={onClose} />
    </Sheet>
  );
}

function CodeForm({ onJoined }: { onJoined(): void }): ReactElement {
  const { redeemCode } = useInviteActions();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) =>
    redeemCode(code).then(onJoined, (error) =>
      setError('code', { message: getUserMessage(error) }),
    ),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        hint="Your own calendars and tasks stay private until you share them."
        placeholder="XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        style={{ fontSize: 22, letterSpacing: 2 }}
        onSubmitEditing={() => formState.isSubmitting || submitForm()}
      />
      <Button
        size="large"
        label="Join circle"
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

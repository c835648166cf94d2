import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { nameSchema } from '@/features/people/nameSchema';
import { getUserMessage } from '@/lib/api/errors';

const formSchema = z.object({ name: nameSchema });

interface RenameCircleFormProps {
  initialName: string;
  onSave(name: string): Promise<void>;
}

export function RenameCircleForm({ initialName, onSave }: RenameCircleFormProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) =>
    onSave(name).catch((error) => setError('name', { message: getUserMessage(error) })),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Circle name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => formState.isSubmitting || submitForm()}
      />
      <Button size="large" label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}

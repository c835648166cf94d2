import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/ui';
import { TINTS } from '@/constants/theme';
import { nameSchema } from '@/features/people/nameSchema';
import type { Person } from '@/features/people/people';

import { ColorField } from './ColorField';

const personSchema = z.object({ name: nameSchema, color: z.enum(TINTS) });

export type PersonChanges = Partial<z.infer<typeof personSchema>>;

interface EditPersonFormProps {
  person: Person;
  onSave(changes: PersonChanges): Promise<void>;
}

/** An account holder's name comes from their profile, so only their color is offered. */
export function EditPersonForm({ person, onSave }: EditPersonFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(personSchema),
    defaultValues: { name: person.name, color: person.color },
  });
  const { dirtyFields } = formState;
  const { field: colorField } = useController({ control, name: 'color' });
  const submitForm = handleSubmit(({ name, color }) =>
    onSave({ ...(dirtyFields.name && { name }), ...(dirtyFields.color && { color }) }),
  );

  return (
    <>
      {!person.hasAccount && (
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      <ColorField name={person.name} color={colorField.value} onChange={colorField.onChange} />
      <Button size="large" label="Save" onPress={submitForm} />
    </>
  );
}

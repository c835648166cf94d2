import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  DiscardGuard,
  Field,
  FormTextField,
  Screen,
  ScreenTitle,
  Text,
} from '@/components/ui';
import { nameSchema } from '@/features/people/nameSchema';
import { goBack } from '@/lib/navigation';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';
import { useAsyncPress } from '@/lib/useAsyncPress';

const profileSchema = z.object({ displayName: nameSchema });

export function ProfileScreen(): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  const hasSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: profile.displayName },
  });

  async function saveProfile(values: z.output<typeof profileSchema>): Promise<void> {
    if (formState.isDirty) await sync.enqueue(buildUpdate('user', profile.id, values));
    hasSaved.current = true;
    goBack();
  }
  const { isBusy, handlePress } = useAsyncPress(() => handleSubmit(saveProfile)());

  return (
    <Screen footer={<Button size="large" label="Save" isBusy={isBusy} onPress={handlePress} />}>
      <ScreenTitle title="Profile" />
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="This is how your circles see you."
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={handlePress}
      />
      <Field label="Email" hint="You sign in with this address.">
        <Text selectable className="rounded-field bg-surface-inset p-4">
          {profile.email}
        </Text>
      </Field>
      <DiscardGuard isDirty={formState.isDirty} hasSaved={() => hasSaved.current} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, FormTextField, StepScreen, Text, TextButton } from '@/components/ui';
import { SignOutSheet } from '@/features/settings/account/SignOutSheet';
import { optionalNameSchema } from '@/features/people/nameSchema';
import { suggestName } from '@/features/settings/displayName';
import { TimeZoneField } from '@/features/settings/timeZone/TimeZoneField';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';
import { useAsyncPress } from '@/lib/useAsyncPress';

import type { OnboardingStepProps } from './OnboardingStepProps';

const formSchema = z.object({ name: optionalNameSchema });

export function NameStep({ progress, onDone }: OnboardingStepProps): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const suggestedName = suggestName(profile.email);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: profile.displayName },
  });

  const { isBusy, handlePress } = useAsyncPress(
    handleSubmit(async ({ name }) => {
      await sync.enqueue(buildUpdate('user', profile.id, { displayName: name || suggestedName }));
      onDone();
    }),
  );

  return (
    <StepScreen
      {...progress}
      title="First, your name"
      subtitle="This is how your circles will see you."
      footer={<Button size="large" label="Continue" isBusy={isBusy} onPress={handlePress} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        placeholder={suggestedName}
        hint={profile.displayName ? undefined : `Leave it empty and we’ll use ${suggestedName}.`}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="next"
        onSubmitEditing={handlePress}
      />
      <TimeZoneField />
      <View className="mt-auto flex-row items-center gap-3 px-1">
        <Text variant="secondary" className="flex-1">
          Signed in as {profile.email}
        </Text>
        <TextButton label="Sign out" onPress={() => setIsSignOutOpen(true)} />
      </View>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </StepScreen>
  );
}

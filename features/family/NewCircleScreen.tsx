import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import { Button, DiscardGuard, Screen, ScreenTitle } from '@/components/ui';
import { NewCircleFields } from '@/features/people/NewCircleFields';
import { useNewCircleForm } from '@/features/people/useNewCircleForm';

export function NewCircleScreen(): ReactElement {
  const hasSaved = useRef(false);
  const form = useNewCircleForm((circleId) => {
    hasSaved.current = true;
    router.replace(`/circles/${circleId}`);
  });

  return (
    <Screen
      footer={
        <Button
          size="large"
          label="Create circle"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenTitle title="New circle" subtitle="Only members see what’s in it." />
      <NewCircleFields form={form} />
      <DiscardGuard isDirty={form.isDirty} hasSaved={() => hasSaved.current} />
    </Screen>
  );
}

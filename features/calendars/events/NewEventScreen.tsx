import { zodResolver } from '@hookform/resolvers/zod';
import { isValid, parseISO } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormErrorHint } from '@/components/FormErrorHint';
import { Button, DiscardGuard, Screen, ScreenTitle } from '@/components/ui';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { showToast } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';

import { buildEventCreates } from './eventEdits';
import { EventAudienceFields, EventDetailFields, EventRepeatFields } from './EventFields';
import { createEventFormValues, eventSchema } from './eventForm';

export function NewEventScreen(): ReactElement {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const { clock } = useServices();
  const { sync, userId } = useSession();
  const { hasSaved, exitForm } = useFormExit();
  const [defaultValues] = useState(() => {
    const now = clock.getNow();
    return createEventFormValues(isValid(parseISO(date)) ? parseISO(date) : now, now, userId);
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues,
  });

  const addEvent = handleSubmit(async (values) => {
    await sync.enqueue(...buildEventCreates({ sync, userId, now: clock.getNow() }, values).edits);
    showToast({ message: `${values.title} added.` });
    exitForm();
  });

  return (
    <Screen
      footer={
        <>
          <FormErrorHint errors={formState.errors} />
          <Button size="large" label="Add event" onPress={addEvent} />
        </>
      }
    >
      <ScreenTitle title="New event" />
      <EventDetailFields control={control} />
      <EventRepeatFields control={control} />
      <EventAudienceFields control={control} />
      <DiscardGuard isDirty={formState.isDirty} hasSaved={hasSaved} />
    </Screen>
  );
}

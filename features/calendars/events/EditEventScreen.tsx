import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormErrorHint } from '@/components/FormErrorHint';
import {
  Button,
  DiscardGuard,
  IconButton,
  MissingScreen,
  Screen,
  ScreenTitle,
} from '@/components/ui';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { buildDelete } from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import { useRow } from '@/lib/sync/hooks';
import { enqueueWithUndo } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';

import { buildEventUpdates } from './eventEdits';
import { EventAudienceFields, EventDetailFields } from './EventFields';
import { eventSchema, getEventFormValues } from './eventForm';
import { useSeriesChoice } from './useSeriesChoice';

export function EditEventScreen(): ReactElement {
  const event = useRow('event', useLocalSearchParams<{ id: string }>().id);
  const source = useRow('calendarSource', event?.sourceId);
  if (!event || source?.type !== 'manual') return <MissingScreen noun="event" />;
  return <EditEventForm event={event} source={source} />;
}

/** Also leaves the event's detail screen, which lies below the form. */
function dismissEventScreens(): void {
  if (router.canDismiss()) router.dismiss(2);
  else router.replace('/');
}

interface EditEventFormProps {
  event: Row<'event'>;
  source: Row<'calendarSource'>;
}

function EditEventForm({ event, source }: EditEventFormProps): ReactElement {
  const { clock } = useServices();
  const { sync, userId } = useSession();
  const { hasSaved, exitForm } = useFormExit();
  const { applyToSeries, seriesSheet } = useSeriesChoice(event);
  const [initialValues] = useState(() => getEventFormValues(event, source));
  const {
    control,
    handleSubmit,
    formState: { errors, isDirty },
  } = useForm({ resolver: zodResolver(eventSchema), defaultValues: initialValues });

  const saveEvent = handleSubmit(async (values) => {
    if (!isDirty) return exitForm();
    await applyToSeries({
      title: 'Change which dates?',
      async apply(events) {
        const context = { sync, userId, now: clock.getNow() };
        await sync.enqueue(...buildEventUpdates(context, events, initialValues, values));
        exitForm();
      },
    });
  });

  function deleteEvent(): Promise<void> {
    return applyToSeries({
      title: 'Delete which dates?',
      isDestructive: true,
      async apply(events) {
        const edits = events.map(({ id }) => buildDelete('event', id));
        await enqueueWithUndo(sync, `${event.title} deleted.`, ...edits);
        exitForm(dismissEventScreens);
      },
    });
  }

  return (
    <Screen
      topBar={<IconButton icon="trash-outline" label="Delete event" onPress={deleteEvent} />}
      footer={
        <>
          <FormErrorHint errors={errors} />
          <Button size="large" label="Save" onPress={saveEvent} />
        </>
      }
    >
      <ScreenTitle title="Edit event" subtitle={`Calendar: ${source.label}`} />
      <EventDetailFields control={control} />
      <EventAudienceFields control={control} canChangeScope={source.ownerId === userId} />
      {seriesSheet}
      <DiscardGuard isDirty={isDirty} hasSaved={hasSaved} />
    </Screen>
  );
}

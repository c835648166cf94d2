import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, DiscardGuard, MissingScreen, Screen, ScreenTitle } from '@/components/ui';
import { useSession } from '@/lib/session/SessionContext';
import { buildUpdate } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';
import { useFormExit } from '@/lib/useFormExit';

import type { Source } from './sourceAppearance';
import { SourceFields } from './SourceFields';
import { findSourceChanges, getSourceFormValues, sourceSchema } from './sourceForm';

export function EditSourceScreen(): ReactElement {
  const { userId } = useSession();
  const source = useRow('calendarSource', useLocalSearchParams<{ id: string }>().id);
  if (source?.ownerId !== userId) return <MissingScreen noun="calendar" />;
  return <EditSourceForm source={source} />;
}

function EditSourceForm({ source }: { source: Source }): ReactElement {
  const sync = useSync();
  const { hasSaved, exitForm } = useFormExit();
  const [initialValues] = useState(() => getSourceFormValues(source));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sourceSchema),
    defaultValues: initialValues,
  });

  const saveSource = handleSubmit(async (values) => {
    const changes = findSourceChanges(initialValues, values);
    if (Object.keys(changes).length > 0) {
      await sync.enqueue(buildUpdate('calendarSource', source.id, changes));
    }
    exitForm();
  });

  return (
    <Screen footer={<Button size="large" label="Save" onPress={saveSource} />}>
      <ScreenTitle title="Edit calendar" />
      <SourceFields control={control} />
      <DiscardGuard isDirty={formState.isDirty} hasSaved={hasSaved} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FormErrorHint } from '@/components/FormErrorHint';
import {
  Button,
  DiscardGuard,
  FormTextField,
  ListRow,
  RowGroup,
  Screen,
  ScreenTitle,
  Switch,
} from '@/components/ui';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useFormExit } from '@/lib/useFormExit';

import type { Task, TaskFields } from '../task';
import { PeopleFields } from './PeopleFields';
import { ScheduleFields } from './ScheduleFields';
import {
  buildTaskFields,
  createTaskFormSchema,
  getFormValues,
  type TaskFormValues,
} from './taskFormValues';

interface TaskFormProps {
  initialFields: TaskFields;
  /** The task being edited. */
  stored?: Task;
  onSave(fields: TaskFields): Promise<void>;
}

export function TaskForm({ initialFields, stored, onSave }: TaskFormProps): ReactElement {
  const { userId } = useSession();
  const { clock } = useServices();
  const { hasSaved, exitForm } = useFormExit();
  const { control, handleSubmit, formState } = useForm<TaskFormValues>({
    defaultValues: getFormValues(initialFields),
    resolver: zodResolver(createTaskFormSchema(stored, () => clock.getNow())),
  });
  const { field: fitness } = useController({ control, name: 'fitness' });

  async function saveValues(values: TaskFormValues): Promise<void> {
    await onSave(buildTaskFields(values, stored, clock.getNow()));
    exitForm();
  }

  return (
    <Screen
      footer={
        <>
          <FormErrorHint errors={formState.errors} />
          <Button
            size="large"
            label={stored ? 'Save' : 'Add task'}
            onPress={() => handleSubmit(saveValues)()}
          />
        </>
      }
    >
      <ScreenTitle title={stored ? 'Edit task' : 'New task'} />
      <FormTextField
        control={control}
        name="title"
        label="What needs doing"
        placeholder="Water the plants"
        autoFocus={initialFields.title === ''}
        returnKeyType="done"
      />
      <ScheduleFields control={control} stored={stored} />
      <PeopleFields control={control} canMove={!stored || stored.ownerId === userId} />
      <RowGroup>
        <ListRow
          title="Fitness task"
          subtitle="With your step count on, it nudges only on a low-step day"
          trailingControl={
            <Switch label="Fitness task" isOn={fitness.value} onChange={fitness.onChange} />
          }
        />
      </RowGroup>
      <DiscardGuard isDirty={formState.isDirty} hasSaved={hasSaved} />
    </Screen>
  );
}

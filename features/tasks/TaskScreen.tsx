import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  IconButton,
  MissingScreen,
  Notice,
  Screen,
  ScreenTitle,
} from '@/components/ui';
import { NotificationsOffNotice } from '@/features/nudges/settings/NotificationsOffNotice';
import { goBack } from '@/lib/navigation';
import { useNow, useServices } from '@/lib/runtime';
import { useRow, useSync } from '@/lib/sync/hooks';

import { FitnessCard } from './FitnessCard';
import { formatDayInSentence } from './formatTask';
import { getRepeat } from './recurrence';
import type { Task } from './task';
import { completeTask, deleteTask, reopenTask, skipTask } from './taskActions';
import { TaskDetails } from './TaskDetails';
import { useTaskSnooze } from './useTaskSnooze';

export function TaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sync = useSync();
  // The deleted task stays on this screen while the screen closes.
  const [deletedTask, setDeletedTask] = useState<Task | null>(null);
  const task = useRow('task', id) ?? deletedTask;
  if (!task) return <MissingScreen noun="task" />;

  async function deleteAndLeave(currentTask: Task): Promise<void> {
    setDeletedTask(currentTask);
    await deleteTask(sync, currentTask);
    goBack();
  }

  return <TaskContent task={task} onDelete={() => deleteAndLeave(task)} />;
}

interface TaskContentProps {
  task: Task;
  onDelete(): Promise<void>;
}

function TaskContent({ task, onDelete }: TaskContentProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  const circle = useRow('circle', task.scopeId);
  const { openSnoozeSheet, snoozeSheet } = useTaskSnooze();
  const repeat = getRepeat(task);

  async function completeAndLeave(): Promise<void> {
    await completeTask(sync, task, clock.getNow());
    goBack();
  }

  const openFooter = (
    <>
      <Button size="large" icon="checkmark" label="Done" onPress={completeAndLeave} />
      <ButtonRow>
        <Button variant="secondary" label="Snooze" onPress={() => openSnoozeSheet(task)} />
        {repeat && (
          <Button
            variant="secondary"
            label="Skip this time"
            onPress={() => skipTask(sync, task, repeat, clock.getNow())}
          />
        )}
      </ButtonRow>
    </>
  );
  const doneFooter = (
    <Button
      size="large"
      variant="secondary"
      label="Put it back on the list"
      onPress={() => reopenTask(sync, task)}
    />
  );

  return (
    <Screen
      topBar={
        <>
          <IconButton icon="trash-outline" label="Delete task" onPress={onDelete} />
          <IconButton
            icon="create-outline"
            label="Edit task"
            onPress={() => router.push(`/tasks/${task.id}/edit`)}
          />
        </>
      }
      footer={task.doneAt ? doneFooter : openFooter}
    >
      <ScreenTitle
        label={circle ? `Task · shared with ${circle.name}` : 'Task · just you'}
        title={task.title}
      />
      {task.doneAt ? (
        <Notice
          tint="green"
          icon="checkmark-circle-outline"
          message={`Done ${formatDayInSentence(task.doneAt, now)}.`}
        />
      ) : (
        <NotificationsOffNotice />
      )}
      <TaskDetails task={task} />
      {task.fitness && !task.doneAt && <FitnessCard />}
      {snoozeSheet}
    </Screen>
  );
}

import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';

import { Checkbox, Icon, ListRow } from '@/components/ui';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import type { Task } from './task';
import { completeTask, reopenTask } from './taskActions';

interface TaskRowProps {
  task: Task;
  subtitle: string;
}

export const TaskRow = memo(function TaskRow({ task, subtitle }: TaskRowProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  // An id rather than a flag, because the list recycles this component for other tasks.
  const [completingId, setCompletingId] = useState<string | null>(null);

  async function toggleTask(): Promise<void> {
    if (task.doneAt) return reopenTask(sync, task);
    setCompletingId(task.id);
    // The completion moves the row, so the checkbox animates first.
    await new Promise((resolve) => setTimeout(resolve, MOTION_DURATION_MS));
    await completeTask(sync, task, clock.getNow()).finally(() => setCompletingId(null));
  }

  return (
    <ListRow
      title={task.title}
      subtitle={subtitle}
      titleColor={task.doneAt ? 'foreground-muted' : undefined}
      leadingControl={
        <Checkbox
          label={task.title}
          isChecked={task.doneAt !== null || completingId === task.id}
          onChange={toggleTask}
        />
      }
      trailing={
        <>
          {task.fitness && <Icon name="walk-outline" size={22} color="foreground-muted" />}
          {task.assigneeId && <PersonAvatars personIds={[task.assigneeId]} size="medium" />}
        </>
      }
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
});

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { MissingScreen } from '@/components/ui';
import { buildUpdate } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';

import type { Task, TaskFields } from '../task';
import { TaskForm } from './TaskForm';
import { diffTaskFields } from './taskFormValues';

export function EditTaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const task = useRow('task', id);
  return task ? <EditTaskForm key={task.id} task={task} /> : <MissingScreen noun="task" />;
}

function EditTaskForm({ task }: { task: Task }): ReactElement {
  const sync = useSync();
  // Comparing with the row as it was opened keeps what other members change meanwhile.
  const [stored] = useState(task);

  async function saveTask(fields: TaskFields): Promise<void> {
    const changes = diffTaskFields(stored, fields);
    if (Object.keys(changes).length > 0) await sync.enqueue(buildUpdate('task', task.id, changes));
  }

  return <TaskForm initialFields={stored} stored={stored} onSave={saveTask} />;
}

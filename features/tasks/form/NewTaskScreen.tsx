import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';

import { useQuickAdd } from '../quickAdd/useQuickAdd';
import { EMPTY_TASK_FIELDS, type TaskFields } from '../task';
import { createTask } from '../taskActions';
import { TaskForm } from './TaskForm';

/** With `?source=quick-add`, the form starts from the add sheet's draft. */
export function NewTaskScreen(): ReactElement {
  const session = useSession();
  const { clock } = useServices();
  const quickAdd = useQuickAdd();
  const usesDraft = useLocalSearchParams<{ source?: string }>().source === 'quick-add';
  const [initialFields] = useState(() =>
    usesDraft ? quickAdd.buildFields() : { ...EMPTY_TASK_FIELDS, scopeId: session.userId },
  );

  async function saveTask(fields: TaskFields): Promise<void> {
    await createTask(session, fields, clock.getNow());
    if (usesDraft) quickAdd.setText('');
  }

  return <TaskForm initialFields={initialFields} onSave={saveTask} />;
}

import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { InboxCard, type InboxItem } from '@/components/InboxCard';
import { Button } from '@/components/ui';
import { getSeriesStart } from '@/features/nudges/getSeriesStart';
import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import { usePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRows, useSync } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { formatOverdueSince } from './formatTask';
import type { Task } from './task';
import { completeTask } from './taskActions';
import { isOverdue } from './taskStatus';

function TaskInboxCard({ task }: { task: Task }): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  const assignee = usePeople().get(task.assigneeId ?? '');
  return (
    <InboxCard
      tint="blue"
      label="Still open"
      title={task.title}
      detail={joinDetails(
        assignee && !assignee.isMe && assignee.name,
        formatOverdueSince(getSeriesStart(task) ?? now, now),
      )}
      onPress={() => router.push(`/tasks/${task.id}`)}
    >
      <Button
        variant="surface"
        icon="checkmark"
        label="Done"
        accessibilityLabel={`Done: ${task.title}`}
        onPress={() => completeTask(sync, task, clock.getNow())}
      />
    </InboxCard>
  );
}

/** The overdue tasks whose nudges go to the user. */
export function useTaskInboxItems(): InboxItem[] {
  const { userId } = useSession();
  const tasks = useRows('task');
  const members = useRows('circleMember');
  const now = useNow();
  return useMemo(
    () =>
      tasks
        .filter((task) => isOverdue(task, now) && isNudgeRecipient(task, userId, members))
        .map((task) => ({
          key: `task/${task.id}`,
          sortTime: getSeriesStart(task)?.getTime() ?? 0,
          layout: 'tile',
          card: <TaskInboxCard task={task} />,
        })),
    [tasks, members, userId, now],
  );
}

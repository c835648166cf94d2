import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, IconBadge, ListRow, RowGroup, TextButton } from '@/components/ui';
import { getPersonLabel } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { buildUpdate } from '@/lib/sync/edits';
import { useRows, useSync } from '@/lib/sync/hooks';
import { formatDayAndTime } from '@/utils/formatDate';

import { formatDayInSentence, formatMomentInSentence } from './formatTask';
import { formatRepeat, getRepeat } from './recurrence';
import type { Task } from './task';
import { isSnoozed } from './taskStatus';

/** Each row opens the form. */
export function TaskDetails({ task }: { task: Task }): ReactElement {
  const sync = useSync();
  const now = useNow();
  const people = usePeople();
  const member = useRows('circleMember').find(
    ({ scopeId, personId }) => scopeId === task.scopeId && personId === task.assigneeId,
  );

  const repeat = getRepeat(task);
  const assignee = people.get(task.assigneeId ?? '');
  const recipient = people.get(member?.userId ?? member?.guardianId ?? task.ownerId);
  const undatedHint = task.doneAt ? null : 'Add a date to get a nudge';
  const openForm = () => router.push(`/tasks/${task.id}/edit`);

  return (
    <RowGroup>
      <ListRow
        title={task.dueAt ? formatDayAndTime(new Date(task.dueAt), now) : 'Anytime'}
        subtitle={task.dueAt ? 'Due' : undatedHint}
        leading={<IconBadge icon="time-outline" />}
        hasChevron
        onPress={openForm}
      />
      {task.snoozedUntil && !task.doneAt && isSnoozed(task, now) && (
        <ListRow
          title="Snoozed"
          subtitle={`Until ${formatMomentInSentence(new Date(task.snoozedUntil), now)}`}
          leading={<IconBadge icon="moon-outline" tint="purple" />}
          trailingControl={
            <TextButton
              label="End snooze"
              onPress={() => sync.enqueue(buildUpdate('task', task.id, { snoozedUntil: null }))}
            />
          }
        />
      )}
      {repeat && (
        <ListRow
          title={formatRepeat(repeat)}
          subtitle={
            task.repeatBasis === 'schedule' ? 'On a fixed schedule' : 'Counted from when it’s done'
          }
          leading={<IconBadge icon="repeat-outline" tint="yellow" />}
          hasChevron
          onPress={openForm}
        />
      )}
      {task.lastDoneAt && (
        <ListRow
          title={`Last done ${formatDayInSentence(task.lastDoneAt, now)}`}
          leading={<IconBadge icon="checkmark-done-outline" tint="blue" />}
          hasChevron
          onPress={openForm}
        />
      )}
      {(assignee || task.scopeId !== task.ownerId) && (
        <ListRow
          title={assignee ? getPersonLabel(assignee) : 'Anyone'}
          subtitle={recipient && `Nudges go to ${recipient.isMe ? 'you' : recipient.name}`}
          leading={
            assignee ? (
              <View className="w-10 items-center">
                <Avatar name={assignee.name} color={assignee.color} />
              </View>
            ) : (
              <IconBadge icon="people-outline" tint="blue" />
            )
          }
          hasChevron
          onPress={openForm}
        />
      )}
    </RowGroup>
  );
}

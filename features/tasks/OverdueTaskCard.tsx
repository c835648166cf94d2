import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Button, ButtonRow, Card, IconBadge, Text } from '@/components/ui';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { useNow, useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import { formatRepeatHistory } from './formatTask';
import type { Task } from './task';
import { completeTask } from './taskActions';

interface OverdueTaskCardProps {
  task: Task;
  onSnooze(task: Task): void;
}

export function OverdueTaskCard({ task, onSnooze }: OverdueTaskCardProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  return (
    <Card tint="yellow">
      <Pressable
        role="button"
        onPress={() => router.push(`/tasks/${task.id}`)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <IconBadge icon={task.fitness ? 'walk-outline' : 'leaf-outline'} tint="yellow" isOnTint />
        <View className="flex-1">
          <Text variant="strong">{task.title}</Text>
          <Text variant="secondary">{formatRepeatHistory(task, now)}</Text>
        </View>
        {task.assigneeId && <PersonAvatars personIds={[task.assigneeId]} />}
      </Pressable>
      <ButtonRow>
        <Button
          label="Done"
          accessibilityLabel={`Done: ${task.title}`}
          onPress={() => completeTask(sync, task, clock.getNow())}
        />
        <Button
          variant="surface"
          label="Snooze"
          accessibilityLabel={`Snooze: ${task.title}`}
          onPress={() => onSnooze(task)}
        />
      </ButtonRow>
    </Card>
  );
}

import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ListScreen, RowGroupItem, Section, TextButton } from '@/components/ui';
import { isNudgeRecipient } from '@/features/nudges/isNudgeRecipient';
import { NotificationsOffNotice } from '@/features/nudges/settings/NotificationsOffNotice';
import { useHealthSetting } from '@/features/nudges/settings/useHealthSetting';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRows } from '@/lib/sync/hooks';

import { formatTaskSubtitle } from './formatTask';
import { OverdueTaskCard } from './OverdueTaskCard';
import type { Task } from './task';
import { TaskRow } from './TaskRow';
import { groupTasks, TASK_SECTIONS, type TaskSection } from './taskStatus';
import { useTaskSnooze } from './useTaskSnooze';

const SECTION_TITLES: Record<TaskSection, string> = {
  overdueForAWhile: 'Overdue for a while',
  stillOpen: 'Still open',
  today: 'Today',
  comingUp: 'Coming up',
  anytime: 'Anytime',
  done: 'Done',
};

type Item = { key: string } & (
  | { type: 'heading'; section: TaskSection }
  | { type: 'card' | 'row'; task: Task; isFirst: boolean; isLast: boolean }
  | { type: 'newTask' | 'empty' }
);

function listItems(groups: Record<TaskSection, Task[]>, showsDone: boolean): Item[] {
  function listSectionItems(section: TaskSection): Item[] {
    if (groups[section].length === 0) return [];
    const tasks = section === 'done' && !showsDone ? [] : groups[section];
    return [
      { key: section, type: 'heading', section },
      ...tasks.map((task, index): Item => ({
        key: task.id,
        type: section === 'overdueForAWhile' ? 'card' : 'row',
        task,
        isFirst: index === 0,
        isLast: index === tasks.length - 1,
      })),
    ];
  }

  const openItems = TASK_SECTIONS.filter((section) => section !== 'done').flatMap(listSectionItems);
  const type = openItems.length > 0 ? 'newTask' : 'empty';
  return [...openItems, { key: type, type }, ...listSectionItems('done')];
}

function openTaskForm(): void {
  router.push('/tasks/new');
}

function NoOpenTasks({ hasDoneTasks }: { hasDoneTasks: boolean }): ReactElement {
  return (
    <EmptyState
      icon={hasDoneTasks ? 'sunny-outline' : 'checkbox-outline'}
      tint={hasDoneTasks ? 'yellow' : 'blue'}
      title={hasDoneTasks ? 'All done for now' : 'Let Porchlight remember'}
      message={
        hasDoneTasks
          ? 'Nothing is waiting on you here.'
          : 'Put a to-do here, and a nudge comes when it’s due.'
      }
    >
      <Button icon="add" label="New task" onPress={openTaskForm} />
    </EmptyState>
  );
}

/** `header` scrolls with the list. */
export function TasksPane({ header }: { header: ReactElement }): ReactElement {
  const { userId } = useSession();
  const tasks = useRows('task');
  const members = useRows('circleMember');
  const now = useNow();
  const isHealthEnabled = useHealthSetting().isEnabled;
  const { openSnoozeSheet, snoozeSheet } = useTaskSnooze();
  const [showsDone, setShowsDone] = useState(false);

  const groups = useMemo(() => groupTasks(tasks, now), [tasks, now]);
  const items = useMemo(() => listItems(groups, showsDone), [groups, showsDone]);

  function renderItem({ item }: { item: Item }): ReactElement {
    switch (item.type) {
      case 'heading': {
        const label = showsDone ? 'Hide' : 'Show';
        const doneToggle = (
          <TextButton
            label={label}
            accessibilityLabel={`${label} done tasks`}
            onPress={() => setShowsDone(!showsDone)}
          />
        );
        return (
          <View className="pb-2.5 pt-section">
            <Section
              title={SECTION_TITLES[item.section]}
              accessory={item.section === 'done' && doneToggle}
            />
          </View>
        );
      }
      case 'card':
        return (
          <View className={item.isFirst ? '' : 'pt-2.5'}>
            <OverdueTaskCard task={item.task} onSnooze={openSnoozeSheet} />
          </View>
        );
      case 'row': {
        const usesSteps =
          isHealthEnabled && item.task.fitness && isNudgeRecipient(item.task, userId, members);
        return (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <TaskRow task={item.task} subtitle={formatTaskSubtitle(item.task, now, usesSteps)} />
          </RowGroupItem>
        );
      }
      case 'newTask':
        return (
          <View className="pt-4">
            <Button variant="secondary" icon="add" label="New task" onPress={openTaskForm} />
          </View>
        );
      case 'empty':
        return <NoOpenTasks hasDoneTasks={groups.done.length > 0} />;
    }
  }

  return (
    <>
      <ListScreen
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View className="gap-2.5">
            {header}
            <NotificationsOffNotice />
          </View>
        }
      />
      {snoozeSheet}
    </>
  );
}

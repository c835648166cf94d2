import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { ChoiceChips, IconButton, Screen, ScreenTitle } from '@/components/ui';
import { ListsPane } from '@/features/checklists/ListsPane';
import { formatQuietHours } from '@/features/nudges/formatQuietHours';
import { TasksPane } from '@/features/tasks/TasksPane';
import { useProfile } from '@/lib/sync/hooks';

const PANES = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'lists', label: 'Lists' },
  { value: 'carpools', label: 'Carpools' },
];

export function OrganizeScreen(): ReactElement {
  const { pane = 'tasks' } = useLocalSearchParams<{ pane?: string }>();
  const profile = useProfile();
  const header = (
    <View className="gap-2.5">
      <ScreenTitle
        title="Organize"
        overline={`Quiet hours ${formatQuietHours(profile)}`}
        accessory={
          <IconButton
            icon="moon-outline"
            label="Quiet hours"
            onPress={() => router.push('/quiet-hours')}
          />
        }
      />
      <ChoiceChips
        role="tab"
        label="Organize"
        options={PANES}
        value={pane}
        onChange={(value) => router.setParams({ pane: value })}
      />
      <OfflineBanner />
    </View>
  );
  if (pane === 'tasks') return <TasksPane header={header} />;
  if (pane === 'lists') return <ListsPane header={header} />;
  return <Screen>{header}</Screen>;
}

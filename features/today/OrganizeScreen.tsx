import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { ChoiceChips, IconButton, ScreenTitle } from '@/components/ui';
import { CarpoolsPane } from '@/features/carpools/CarpoolsPane';
import { ListsPane } from '@/features/checklists/ListsPane';
import { formatQuietHours } from '@/features/nudges/formatQuietHours';
import { TasksPane } from '@/features/tasks/TasksPane';
import { useProfile } from '@/lib/sync/hooks';

const PANES = [
  { value: 'tasks', label: 'Tasks', Component: TasksPane },
  { value: 'lists', label: 'Lists', Component: ListsPane },
  { value: 'carpools', label: 'Carpools', Component: CarpoolsPane },
] as const;

export function OrganizeScreen(): ReactElement {
  const { pane } = useLocalSearchParams<{ pane?: string }>();
  const activePane = PANES.find(({ value }) => value === pane) ?? PANES[0];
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
        value={activePane.value}
        onChange={(value) => router.setParams({ pane: value })}
      />
      <OfflineBanner />
    </View>
  );
  return <activePane.Component header={header} />;
}

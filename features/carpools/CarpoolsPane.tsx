import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ListScreen, Section, TextButton } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { CarpoolCard } from './pane/CarpoolCard';
import { listCarpoolGroups, type CarpoolGroup } from './pane/carpoolGroups';
import { SharingRows } from './pane/SharingRows';
import { useRides } from './useRides';

/** The block between the current and the past carpools. */
const ACTIONS_ITEM = { id: 'actions' } as const;

function openCarpoolForm(): void {
  router.push('/carpools/new');
}

/** `header` scrolls with the list. A series is one card. */
export function CarpoolsPane({ header }: { header: ReactElement }): ReactElement {
  const rides = useRides();
  const now = useNow();
  const hasFeed = useRows('rideFeed').length > 0;
  const [showsPast, setShowsPast] = useState(false);
  const groups = useMemo(() => listCarpoolGroups(rides, now), [rides, now]);
  const currentGroups = groups.filter((group) => !group.isPast);
  const pastGroups = groups.filter((group) => group.isPast);
  const toggleLabel = showsPast ? 'Hide' : 'Show';

  const actions = (
    <View className="gap-section pt-4">
      {currentGroups.length > 0 ? (
        <Button variant="secondary" icon="add" label="New carpool" onPress={openCarpoolForm} />
      ) : (
        <EmptyState
          icon="car-outline"
          tint="orange"
          title="Share the driving"
          message="Pick an event, and Porchlight asks who can drive and confirms it for you."
        >
          <Button icon="add" label="New carpool" onPress={openCarpoolForm} />
        </EmptyState>
      )}
      {(rides.length > 0 || hasFeed) && (
        <SharingRows
          circleIds={[...new Set(currentGroups.map(({ carpool }) => carpool.scopeId))]}
        />
      )}
      {pastGroups.length > 0 && (
        <Section
          title="Past"
          accessory={
            <TextButton
              label={toggleLabel}
              accessibilityLabel={`${toggleLabel} past carpools`}
              onPress={() => setShowsPast(!showsPast)}
            />
          }
        />
      )}
    </View>
  );

  return (
    <ListScreen<CarpoolGroup | typeof ACTIONS_ITEM>
      ListHeaderComponent={<View className="pb-1.5">{header}</View>}
      data={[...currentGroups, ACTIONS_ITEM, ...(showsPast ? pastGroups : [])]}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ('rides' in item ? 'card' : 'actions')}
      renderItem={({ item }) =>
        'rides' in item ? (
          <View className="pt-2.5">
            <CarpoolCard group={item} />
          </View>
        ) : (
          actions
        )
      }
    />
  );
}

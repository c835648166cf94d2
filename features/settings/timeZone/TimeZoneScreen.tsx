import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Badge,
  EmptyState,
  ListRow,
  ListScreen,
  RowGroupItem,
  ScreenTitle,
  TextField,
} from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useNow, useServices } from '@/lib/runtime';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { formatZoneOffset, isKnownTimeZone, searchTimeZones } from './timeZoneOptions';

export function TimeZoneScreen(): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  const now = useNow();
  const deviceZone = useServices().localization.getPreferences().timeZone;
  const [pinnedNames] = useState([profile.timeZone, deviceZone].filter(isKnownTimeZone));
  const [query, setQuery] = useState('');
  const options = useMemo(() => searchTimeZones(query, pinnedNames), [query, pinnedNames]);

  async function selectZone(timeZone: string): Promise<void> {
    await sync.enqueue(buildUpdate('user', profile.id, { timeZone }));
    goBack();
  }

  return (
    <ListScreen
      data={options}
      keyExtractor={(option) => option.name}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          <ScreenTitle title="Time zone" subtitle="Nudges and quiet hours use this one." />
          <TextField
            label="Search time zones"
            isLabelHidden
            placeholder="Search by city or country"
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="globe-outline"
          tint="blue"
          title="No match"
          message="Try your country’s English name, or a zone like Eastern."
        />
      }
      renderItem={({ item: { name, city, country }, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
          <ListRow
            title={city}
            subtitle={joinDetails(country, formatZoneOffset(name, now))}
            trailing={name === deviceZone && <Badge label="This phone" tint="green" />}
            selection={{ role: 'radio', isSelected: name === profile.timeZone }}
            onPress={() => selectZone(name)}
          />
        </RowGroupItem>
      )}
    />
  );
}

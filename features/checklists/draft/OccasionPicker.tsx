import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, ListRow, RowGroup, Skeleton, Text, TextField } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';
import { useNow, useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRows } from '@/lib/sync/hooks';
import { formatIsoDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { formatDateRange } from '../formatChecklist';
import {
  convertHoliday,
  isMajorOccasion,
  listUpcomingOccasions,
  searchOccasions,
  type Occasion,
} from './occasion';

const PAGE_SIZE = 25;
const MAX_FEATURED_COUNT = 5;
const MIN_SEARCHABLE_COUNT = 6;

interface PickerProps {
  onPick(occasion: Occasion): void;
  onTypeInstead(): void;
}

export function EventPicker(props: PickerProps): ReactElement {
  const events = useRows('event');
  const today = formatIsoDate(useNow());
  const occasions = useMemo(() => listUpcomingOccasions(events, today), [events, today]);
  return (
    <OccasionList {...props} noun="events" isFeatured={isMajorOccasion} occasions={occasions} />
  );
}

export function HolidayPicker(props: PickerProps): ReactElement {
  const { api } = useSession();
  const { region } = useServices().localization.getPreferences();
  const today = formatIsoDate(useNow());
  const holidays = useQuery({
    queryKey: ['holidays', region],
    queryFn: async () =>
      region ? api.request('get', '/holidays', { query: { region, today } }) : [],
  });

  if (holidays.data) {
    const occasions = holidays.data.filter(({ date }) => date >= today).map(convertHoliday);
    return <OccasionList {...props} noun="holidays" occasions={occasions} />;
  }
  if (holidays.isPending) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tint="yellow"
      title="Holidays didn’t load"
      message={getUserMessage(holidays.error)}
    >
      <Button variant="secondary" label="Try again" onPress={() => holidays.refetch()} />
    </EmptyState>
  );
}

interface OccasionListProps extends PickerProps {
  noun: string;
  occasions: Occasion[];
  /** Chooses the occasions that get a group of their own, above the rest. */
  isFeatured?(occasion: Occasion): boolean;
}

function OccasionList({
  noun,
  occasions,
  isFeatured = () => false,
  onPick,
  onTypeInstead,
}: OccasionListProps): ReactElement {
  const now = useNow();
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = searchOccasions(occasions, query);
  const featuredMatches = matches.filter(isFeatured).slice(0, MAX_FEATURED_COUNT);
  const otherMatches = matches.filter((occasion) => !featuredMatches.includes(occasion));
  const renderRow = (occasion: Occasion): ReactElement => (
    <ListRow
      key={occasion.eventId ?? occasion.holidayKey}
      title={occasion.title}
      subtitle={joinDetails(formatDateRange(occasion, now), occasion.location)}
      hasChevron
      onPress={() => onPick(occasion)}
    />
  );
  const typeInsteadButton = (
    <Button variant="secondary" label="Type it instead" onPress={onTypeInstead} />
  );

  if (occasions.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        tint="purple"
        title={`No upcoming ${noun}`}
        message="Tell us what you’re planning, and we’ll draft a list for that."
      >
        {typeInsteadButton}
      </EmptyState>
    );
  }
  return (
    <View className="gap-4">
      {occasions.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label={`Search ${noun}`}
          isLabelHidden
          placeholder={`Search ${noun}`}
          returnKeyType="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 && (
        <View className="items-center gap-3 py-4">
          <Text color="foreground-muted">No {noun} match that.</Text>
          {typeInsteadButton}
        </View>
      )}
      {featuredMatches.length > 0 && (
        <RowGroup label="Trips and celebrations">{featuredMatches.map(renderRow)}</RowGroup>
      )}
      {otherMatches.length > 0 && (
        <RowGroup label={featuredMatches.length > 0 ? 'Also coming up' : undefined}>
          {otherMatches.slice(0, visibleCount).map(renderRow)}
        </RowGroup>
      )}
      {otherMatches.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

import { addMonths, isSameMonth, isValid, parseISO, startOfMonth, subDays } from 'date-fns';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Card,
  ChoiceChips,
  IconButton,
  ListScreen,
  RowGroupItem,
  ScreenTitle,
  Section,
  Text,
  TextButton,
  useColors,
} from '@/components/ui';
import { getDayRange, listDayItems } from '@/features/calendars/agenda/agenda';
import { MonthGrid } from '@/features/calendars/agenda/MonthGrid';
import { filterAgendaByPerson, markDays } from '@/features/calendars/agenda/monthMarks';
import { useAgenda, useAgendaInput } from '@/features/calendars/agenda/useAgenda';
import { useDriverSummary } from '@/features/carpools/useDriverSummary';
import { useDrives } from '@/features/carpools/useDrives';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';
import { formatDate, formatIsoDate, formatLongDate } from '@/utils/formatDate';

import { AgendaRow } from './AgendaRow';
import { MonthPager } from './MonthPager';

const EVERYONE = '';
/** A month's grid shows up to six days of each neighboring month. */
const GRID_MARGIN_DAY_COUNT = 6;
const GRID_DAY_COUNT = 31 + 2 * GRID_MARGIN_DAY_COUNT;

export function MonthScreen(): ReactElement {
  const now = useNow();
  const { id: userId } = useProfile();
  const { primary } = useColors();
  const people = usePeople();
  const getDriverSummary = useDriverSummary();
  const requestedDay = parseISO(useLocalSearchParams<{ date?: string }>().date ?? '');
  const [selectedDay, setSelectedDay] = useState(isValid(requestedDay) ? requestedDay : now);
  const [personId, setPersonId] = useState(EVERYONE);

  const monthTime = startOfMonth(selectedDay).getTime();
  const range = useMemo(
    () => getDayRange(subDays(monthTime, GRID_MARGIN_DAY_COUNT), GRID_DAY_COUNT),
    [monthTime],
  );
  const wholeAgenda = useAgenda(useAgendaInput(useDrives(), 'all'), range);
  const agenda = useMemo(
    () => (personId === EVERYONE ? wholeAgenda : filterAgendaByPerson(wholeAgenda, personId)),
    [wholeAgenda, personId],
  );
  const marks = useMemo(
    () => markDays(agenda, range, userId, primary),
    [agenda, range, userId, primary],
  );
  const items = listDayItems(agenda, selectedDay, userId);

  const busyPersonIds = new Set(wholeAgenda.entries.flatMap((entry) => entry.personIds));
  const personOptions = [...people.values()]
    .filter(({ id }) => id === personId || busyPersonIds.has(id))
    .map(({ id, name, isMe }) => ({ value: id, label: isMe ? 'Me' : name }));

  function showMonth(day: Date): void {
    setSelectedDay(isSameMonth(day, now) ? now : startOfMonth(day));
  }

  const header = (
    <View className="gap-2.5 pb-2.5">
      <ScreenTitle title={formatDate(selectedDay, { month: 'long', year: 'numeric' })} />
      {people.size > 1 && personOptions.length > 0 && (
        <ChoiceChips
          label="Whose events"
          layout="scroll"
          options={[{ value: EVERYONE, label: 'Everyone' }, ...personOptions]}
          value={personId}
          onChange={setPersonId}
        />
      )}
      <MonthGrid
        selectedDay={selectedDay}
        marks={marks}
        onSelectDay={setSelectedDay}
        onChangeMonth={showMonth}
      />
      <View className="pt-3">
        <Section
          title={formatLongDate(selectedDay)}
          accessory={
            <TextButton
              label="Add"
              accessibilityLabel="Add event"
              onPress={() => router.push(`/events/new?date=${formatIsoDate(selectedDay)}`)}
            />
          }
        />
      </View>
    </View>
  );

  return (
    <ListScreen
      topBar={
        <>
          <MonthPager
            onMove={(monthCount) => showMonth(addMonths(selectedDay, monthCount))}
            onReset={() => setSelectedDay(now)}
          />
          <IconButton
            icon="layers-outline"
            label="Calendars"
            onPress={() => router.push('/calendars')}
          />
        </>
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Card>
          <Text color="foreground-muted">Nothing planned. A little room to breathe.</Text>
        </Card>
      }
      data={items}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          <AgendaRow item={item} day={selectedDay} driverSummary={getDriverSummary(item.entry)} />
        </RowGroupItem>
      )}
    />
  );
}

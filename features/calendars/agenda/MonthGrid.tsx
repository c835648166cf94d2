import { addDays, isSameMonth, parseISO, startOfWeek, type Day } from 'date-fns';
import { createContext, use, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Text } from '@/components/ui';
import { useNow, useServices } from '@/lib/runtime';
import { formatDate, formatIsoDate, formatLongDate } from '@/utils/formatDate';
import { formatCount, joinDetails } from '@/utils/text';

import type { DayMarks } from './monthMarks';

const MAX_DOT_COUNT = 3;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
/** The screen draws its own title. The library's header stays mounted, since it handles swipes. */
const HIDDEN_HEADER_STYLE = { display: 'none' } as const;

interface MonthGridProps {
  selectedDay: Date;
  /** By `YYYY-MM-DD`. */
  marks: ReadonlyMap<string, DayMarks>;
  onSelectDay(day: Date): void;
  /** Called after a swipe, with any day of the new month. */
  onChangeMonth(day: Date): void;
}

// The library memoizes its day cells, so they read the selection from a context instead of props.
const MonthGridContext = createContext<MonthGridProps | null>(null);

function useFirstWeekday(): Day {
  return useServices().localization.getPreferences().firstWeekday as Day;
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { selectedDay, onChangeMonth } = props;
  return (
    <MonthGridContext value={props}>
      <View className="overflow-hidden rounded-card border border-border bg-surface pb-2 pt-3">
        <WeekdayRow />
        <Calendar
          initialDate={formatIsoDate(selectedDay)}
          firstDay={useFirstWeekday()}
          enableSwipeMonths
          theme={CALENDAR_THEME}
          headerStyle={HIDDEN_HEADER_STYLE}
          dayComponent={DayCell}
          onMonthChange={({ dateString }) => {
            const day = parseISO(dateString);
            if (!isSameMonth(day, selectedDay)) onChangeMonth(day);
          }}
        />
      </View>
    </MonthGridContext>
  );
}

function WeekdayRow(): ReactElement {
  const weekStart = startOfWeek(useNow(), { weekStartsOn: useFirstWeekday() });
  return (
    <View aria-hidden className="flex-row px-[5px] pb-1">
      {Array.from({ length: 7 }, (_, index) => (
        <Text key={index} variant="caption" className="flex-1 text-center">
          {formatDate(addDays(weekStart, index), { weekday: 'narrow' })}
        </Text>
      ))}
    </View>
  );
}

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const grid = use(MonthGridContext);
  const now = useNow();
  if (!grid || !date) return null;

  const day = parseISO(date.dateString);
  const { colors = [], entryCount = 0, hasOverlap } = grid.marks.get(date.dateString) ?? {};
  const isSelected = date.dateString === formatIsoDate(grid.selectedDay);
  const isToday = date.dateString === formatIsoDate(now);
  const todayColor = isToday && 'tint-green-foreground';
  const monthColor = isSameMonth(day, grid.selectedDay) ? 'foreground' : 'foreground-muted';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatLongDate(day),
        entryCount > 0 && formatCount(entryCount, 'event'),
        hasOverlap && 'overlap',
      )}
      onPress={() => grid.onSelectDay(day)}
      className="h-12 w-full items-center gap-0.5 active:opacity-60"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-[1.5px] ${hasOverlap ? 'border-tint-pink-foreground' : 'border-transparent'} ${isSelected ? 'bg-primary' : ''} ${isToday && !isSelected ? 'bg-tint-green' : ''}`}
      >
        <Text
          variant={isSelected || isToday ? 'strong' : 'body'}
          color={isSelected ? 'primary-foreground' : todayColor || monthColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {colors.slice(0, MAX_DOT_COUNT).map((color) => (
          <View
            key={color}
            className="h-1.5 w-1.5 rounded-full"
            style={{ backgroundColor: color }}
          />
        ))}
      </View>
    </Pressable>
  );
}

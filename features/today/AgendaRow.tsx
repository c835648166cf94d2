import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Badge, Icon, Text, useColors } from '@/components/ui';
import { getDayRange, type DayItem } from '@/features/calendars/agenda/agenda';
import type { AgendaEntry } from '@/features/calendars/agenda/entries';
import { formatCountdown } from '@/features/calendars/agenda/formatEntryTime';
import { getEntryHref } from '@/features/calendars/agenda/getEntryHref';
import { PersonAvatars } from '@/features/people/PersonAvatars';
import { useNow } from '@/lib/runtime';
import { formatTime, formatTimeParts } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

const TIME_COLUMN_WIDTH = 48;
/** Below this width in text-size-adjusted points, badges move under the title. */
const MIN_WIDTH_FOR_INLINE_BADGES = 375;

/** An entry that began on an earlier day shows when it ends, or that it fills the day. */
function getTimeLines(entry: AgendaEntry, day: Date): [string, string] {
  const { startTime, endTime } = getDayRange(day);
  const beganEarlier = entry.startTime < startTime;
  if (entry.allDay || (beganEarlier && entry.endTime >= endTime)) return ['All', 'day'];
  if (beganEarlier) return ['Until', formatTime(new Date(entry.endTime))];
  const { time, period } = formatTimeParts(new Date(entry.startTime));
  return [time, period];
}

function describeItem({ entry, ownDrives }: DayItem, now: Date): string {
  const countdown = !entry.allDay && formatCountdown(entry, now);
  if (entry.kind === 'drive') return joinDetails(entry.drive.pickupText, countdown);
  const nextDrive = ownDrives.find(({ endTime }) => endTime > now.getTime());
  if (!nextDrive) return joinDetails(entry.source.label, countdown);
  const isDriveHome = !entry.allDay && nextDrive.startTime >= entry.endTime;
  return `${isDriveHome ? 'Drive home' : 'Leave'} ${formatTime(new Date(nextDrive.startTime))}`;
}

interface AgendaRowProps {
  item: DayItem;
  day: Date;
  driverSummary: string;
}

export function AgendaRow({ item, day, driverSummary }: AgendaRowProps): ReactElement {
  const { entry, ownDrives, hasOverlap } = item;
  const now = useNow();
  const { primary } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const [timeLine, periodLine] = getTimeLines(entry, day);
  const detail = describeItem(item, now);

  const isOver = [entry, ...ownDrives].every(({ endTime }) => endTime < now.getTime());
  const textColor = isOver ? 'foreground-muted' : 'foreground';
  const isDriving = ownDrives.length > 0;
  const hasInlineBadges = width / fontScale >= MIN_WIDTH_FOR_INLINE_BADGES;
  const badges = (hasOverlap || isDriving) && (
    <View className={hasInlineBadges ? 'items-end gap-1' : 'flex-row flex-wrap gap-1 pt-1'}>
      {hasOverlap && <Badge tint="pink" label="Overlap" />}
      {isDriving && <Badge tint="green" icon="car-outline" label="You drive" />}
    </View>
  );

  return (
    <Pressable
      role="button"
      onPress={() => router.push(getEntryHref(entry))}
      className="min-h-16 flex-row items-center gap-2.5 py-3 active:opacity-60"
    >
      <View className="items-end" style={{ minWidth: TIME_COLUMN_WIDTH * Math.min(fontScale, 2) }}>
        <Text variant="secondaryStrong" color={textColor}>
          {timeLine}
        </Text>
        {periodLine !== '' && <Text variant="caption">{periodLine}</Text>}
      </View>
      <View
        testID="source-color"
        className="min-h-9 w-1 self-stretch rounded-full"
        style={{ backgroundColor: entry.kind === 'event' ? entry.source.color : primary }}
      />
      <View className="flex-1">
        <Text variant="rowTitle" color={textColor} numberOfLines={2}>
          {entry.title}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {driverSummary !== '' && (
          <View className="flex-row items-center gap-1">
            <Icon name="car-outline" size={15} color="foreground-muted" />
            <Text variant="secondary" className="flex-1">
              {driverSummary}
            </Text>
          </View>
        )}
        {!hasInlineBadges && badges}
      </View>
      {hasInlineBadges && badges}
      {!isDriving && <PersonAvatars personIds={entry.personIds} maxCount={2} />}
    </Pressable>
  );
}

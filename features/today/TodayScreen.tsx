import { addDays } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { ActionCard, Button, HouseIllustration, Screen, Text, TextButton } from '@/components/ui';
import { listDayItems, type DayItem } from '@/features/calendars/agenda/agenda';
import { useUpcomingAgenda } from '@/features/calendars/agenda/useAgenda';
import { SourceErrorLine } from '@/features/calendars/SourceErrorLine';
import { useForcedRefresh } from '@/features/calendars/useForcedRefresh';
import { addRiderItems } from '@/features/carpools/addRiderItems';
import { useDrives } from '@/features/carpools/useDrives';
import { useGuardianRides } from '@/features/carpools/useGuardianRides';
import { countInboxItems, useInbox } from '@/features/family/useInbox';
import { useNow } from '@/lib/runtime';
import { useProfile, useTable } from '@/lib/sync/hooks';

import { DayAgenda } from './DayAgenda';
import { InboxSection } from './InboxSection';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const now = useNow();
  const refreshCalendars = useForcedRefresh();
  const { id: userId } = useProfile();
  const agenda = useUpcomingAgenda(useDrives());
  const guardianRides = useGuardianRides();
  const inbox = useInbox(agenda.overlaps);
  const hasCalendar = useTable('calendarSource').size > 0;
  const hasCircle = useTable('circle').size > 0;

  const stepCount = Number(!hasCalendar) + Number(!hasCircle);
  const tomorrow = addDays(now, 1);
  const listItems = (day: Date): DayItem[] =>
    addRiderItems(listDayItems(agenda, day, userId), guardianRides, day);
  const todayItems = listItems(now);
  const tomorrowItems = listItems(tomorrow);
  const hasAgenda = hasCalendar || todayItems.length + tomorrowItems.length > 0;

  return (
    <Screen onRefresh={() => refreshCalendars()}>
      <View className="gap-2.5">
        <TodayHeader />
        <OfflineBanner />
        <SourceErrorLine />
      </View>
      {countInboxItems(inbox) > 0 ? (
        <InboxSection inbox={inbox} />
      ) : (
        <AllClear isFirstRun={!hasAgenda} stepCount={stepCount} />
      )}
      {hasAgenda && (
        <>
          <DayAgenda
            title="Today"
            day={now}
            items={todayItems}
            accessory={<TextButton label="Calendar" onPress={() => router.push('/calendar')} />}
          />
          <DayAgenda title="Tomorrow" day={tomorrow} items={tomorrowItems} />
        </>
      )}
      {stepCount > 0 && <FirstSteps hasCalendar={hasCalendar} hasCircle={hasCircle} />}
      {hasCalendar && (
        <Button
          variant="ghost"
          icon="refresh"
          label="Refresh calendars"
          onPress={() => refreshCalendars()}
          className="self-center"
        />
      )}
    </Screen>
  );
}

function AllClear({
  isFirstRun,
  stepCount,
}: {
  isFirstRun: boolean;
  stepCount: number;
}): ReactElement {
  return (
    <View className={isFirstRun ? 'pt-4' : ''}>
      <HouseIllustration width={isFirstRun ? 240 : 170} />
      <Text variant="section" className="pt-4 text-center">
        Nothing needs you right now.
      </Text>
      {isFirstRun && (
        <Text color="foreground-muted" className="text-center">
          {stepCount > 1 ? 'Two small steps' : 'One small step'}, whenever you like.
        </Text>
      )}
    </View>
  );
}

interface FirstStepsProps {
  hasCalendar: boolean;
  hasCircle: boolean;
}

function FirstSteps({ hasCalendar, hasCircle }: FirstStepsProps): ReactElement {
  return (
    <View className="gap-2.5">
      {!hasCalendar && (
        <ActionCard
          icon="calendar-outline"
          tint="green"
          title="Add your first calendar"
          description="From this phone, school or a team"
          onPress={() => router.push('/calendars')}
        />
      )}
      {!hasCircle && (
        <ActionCard
          icon="people-outline"
          tint="pink"
          title="Create a circle"
          description="The people you share the load with"
          onPress={() => router.push('/circles/new')}
        />
      )}
    </View>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Avatar, IconBadge, ListRow, RowGroup, Screen, ScreenTitle, Text } from '@/components/ui';
import { useOwnPerson } from '@/features/people/useOwnPerson';
import { getCurrentPlan, getPlanName } from '@/features/plans/currentPlan';
import { useNow } from '@/lib/runtime';
import { useProfile, useRows } from '@/lib/sync/hooks';
import { formatCount, joinDetails } from '@/utils/text';

import { ExportRow } from './account/ExportRow';
import { SignOutSheet } from './account/SignOutSheet';
import { NudgeSettings } from './NudgeSettings';
import { formatTimeZone } from './timeZone/timeZoneOptions';

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  const now = useNow();
  const { color } = useOwnPerson();
  const plan = getCurrentPlan(profile, useRows('subscription'), now);
  const sourceCount = useRows('calendarSource').length;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutEverywhere' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const version = Constants.expoConfig?.version;

  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <RowGroup>
        <ListRow
          title={profile.displayName}
          subtitle={profile.email}
          accessibilityLabel={`Profile: ${profile.displayName}, ${profile.email}`}
          leading={<Avatar name={profile.displayName} color={color} size="huge" />}
          hasChevron
          onPress={() => router.push('/settings/profile')}
        />
      </RowGroup>
      <RowGroup label="General">
        <ListRow
          title="Calendars"
          subtitle={sourceCount > 0 ? formatCount(sourceCount, 'calendar') : 'None added yet'}
          leading={<IconBadge icon="calendar-outline" />}
          hasChevron
          onPress={() => router.push('/calendars')}
        />
        <ListRow
          title="Plans"
          subtitle={`You’re on ${getPlanName(plan)}`}
          leading={<IconBadge icon="sparkles-outline" tint="purple" />}
          hasChevron
          onPress={() => router.push('/plans')}
        />
        <ListRow
          title="Time zone"
          subtitle={formatTimeZone(profile.timeZone, now)}
          leading={<IconBadge icon="globe-outline" tint="blue" />}
          hasChevron
          onPress={() => router.push('/settings/time-zone')}
        />
      </RowGroup>
      <NudgeSettings />
      <RowGroup label="Your data">
        <ListRow
          title="Privacy"
          subtitle="What’s stored, and what stays here"
          leading={<IconBadge icon="lock-closed-outline" />}
          hasChevron
          onPress={() => router.push('/settings/privacy')}
        />
        <ExportRow />
      </RowGroup>
      <RowGroup label="Account">
        <ListRow
          title="Sign out"
          leading={<IconBadge icon="log-out-outline" tint="yellow" />}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title="Sign out everywhere"
          leading={<IconBadge icon="phone-portrait-outline" tint="yellow" />}
          onPress={() => setOpenSheet('signOutEverywhere')}
        />
        <ListRow
          title="Delete account"
          titleColor="tint-pink-foreground"
          leading={<IconBadge icon="trash-outline" tint="pink" />}
          hasChevron
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
      <Text variant="caption" className="text-center">
        {joinDetails('Porchlight', version && `Version ${version}`)}
      </Text>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <SignOutSheet isEverywhere isOpen={openSheet === 'signOutEverywhere'} onClose={closeSheet} />
    </Screen>
  );
}

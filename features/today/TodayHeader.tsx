import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Avatar, IconButton, ScreenTitle } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';
import { formatLongDate } from '@/utils/formatDate';
import { getFirstName } from '@/utils/text';

export function TodayHeader(): ReactElement {
  const { id, displayName } = useProfile();
  const color = usePeople().get(id)?.color ?? 'green';
  return (
    <ScreenTitle
      overline={formatLongDate(useNow())}
      title={`Hi, ${getFirstName(displayName)}`}
      accessory={
        <>
          <IconButton
            icon="calendar-outline"
            label="Month calendar"
            onPress={() => router.push('/calendar')}
          />
          <Pressable
            role="button"
            aria-label="Settings"
            onPress={() => router.push('/settings')}
            className="active:opacity-60"
          >
            <Avatar name={displayName} color={color} size="large" />
          </Pressable>
        </>
      }
    />
  );
}

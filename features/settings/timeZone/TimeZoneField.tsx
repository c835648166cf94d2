import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon, SelectField } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';

import { formatTimeZone } from './timeZoneOptions';

/** Shows the profile's time zone, and opens the screen that changes it. */
export function TimeZoneField(): ReactElement {
  const { timeZone } = useProfile();
  return (
    <SelectField
      label="Time zone"
      value={formatTimeZone(timeZone, useNow())}
      hint="For nudges and quiet hours. It follows your phone when you travel."
      leading={<Icon name="globe-outline" color="foreground-muted" />}
      onPress={() => router.push('/settings/time-zone')}
    />
  );
}

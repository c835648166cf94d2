import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconBadge, ListRow } from '@/components/ui';
import { useProfile } from '@/lib/sync/hooks';

import { formatQuietHours } from '../formatQuietHours';
import { hasQuietHours } from '../quietHours';

export function QuietHoursRow(): ReactElement {
  const profile = useProfile();
  return (
    <ListRow
      title="Quiet hours"
      subtitle={hasQuietHours(profile) ? formatQuietHours(profile) : 'Off'}
      leading={<IconBadge icon="moon-outline" tint="purple" />}
      hasChevron
      onPress={() => router.push('/quiet-hours')}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionCard, TileGrid } from '@/components/ui';

/** Each tile pushes a screen that returns here when it is done. */
export function AddCalendarTiles(): ReactElement {
  return (
    <TileGrid>
      <ActionCard
        layout="tile"
        icon="phone-portrait-outline"
        tint="green"
        title="From this phone"
        description="iCloud, Google, Outlook"
        onPress={() => router.push('/calendars/device')}
      />
      <ActionCard
        layout="tile"
        icon="link-outline"
        tint="blue"
        title="From a link"
        description="School, team or a partner’s"
        onPress={() => router.push('/calendars/link')}
      />
    </TileGrid>
  );
}

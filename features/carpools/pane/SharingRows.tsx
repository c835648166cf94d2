import { useState, type ReactElement } from 'react';

import { IconBadge, ListRow, RowGroup } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { RideFeedSheet } from '../sharing/RideFeedSheet';
import { WeekSheet } from '../sharing/WeekSheet';

/** `circleIds` are the circles that have a current carpool. */
export function SharingRows({ circleIds }: { circleIds: string[] }): ReactElement {
  const now = useNow();
  const hasFeed = useRows('rideFeed').length > 0;
  const [openSheet, setOpenSheet] = useState<'week' | 'feed' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        {circleIds.length > 0 && (
          <ListRow
            title="Share the week"
            subtitle="As text, for the group chat"
            leading={<IconBadge icon="chatbubbles-outline" tint="blue" />}
            hasChevron
            onPress={() => setOpenSheet('week')}
          />
        )}
        <ListRow
          title="My rides"
          subtitle={hasFeed ? 'Your calendar link is on' : 'Add them to your own calendar'}
          leading={<IconBadge icon="calendar-outline" tint="purple" />}
          hasChevron
          onPress={() => setOpenSheet('feed')}
        />
      </RowGroup>
      <WeekSheet
        isOpen={openSheet === 'week'}
        onClose={closeSheet}
        circleIds={circleIds}
        firstDay={now}
      />
      <RideFeedSheet isOpen={openSheet === 'feed'} onClose={closeSheet} />
    </>
  );
}

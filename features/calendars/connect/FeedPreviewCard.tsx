import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, Notice, RowGroup } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { formatDay, formatDayAndTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import type { FeedPreview } from './previewFeed';

const PREVIEW_EVENT_COUNT = 3;

interface FeedPreviewCardProps {
  preview: FeedPreview;
  color: string;
}

export function FeedPreviewCard({ preview, color }: FeedPreviewCardProps): ReactElement {
  const now = useNow();
  if (preview.upcomingOccurrences.length === 0) {
    return (
      <Notice
        tint="yellow"
        icon="calendar-outline"
        message="This calendar has nothing in the next 12 months. New events will appear as they’re added."
      />
    );
  }
  return (
    <RowGroup label="Coming up">
      {preview.upcomingOccurrences
        .slice(0, PREVIEW_EVENT_COUNT)
        .map(({ title, start, allDay, location }, index) => (
          <ListRow
            key={index}
            title={title || 'Untitled event'}
            subtitle={joinDetails(
              (allDay ? formatDay : formatDayAndTime)(parseISO(start), now),
              location?.split('\n')[0],
            )}
            leading={<View className="h-9 w-1 rounded-full" style={{ backgroundColor: color }} />}
          />
        ))}
    </RowGroup>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import { InboxCard, type InboxItem } from '@/components/InboxCard';
import { Button, Section, Text, useTileStyle } from '@/components/ui';
import { MOTION_DURATION_MS, type Tint } from '@/constants/theme';
import { countInboxItems, type Inbox } from '@/features/family/useInbox';

const MAX_UNCOLLAPSED_COUNT = 3;
const SHOWN_OVERLAP_COUNT = 2;
/** How many more cards each press of a summary card reveals. */
const PAGE_SIZE = 10;

interface Summary {
  tint: Tint;
  label: string;
  getTitle(hiddenCount: number, shownCount: number): string;
  detail: string;
}

/** Replaces all but `initialCount` items of a long group with one card that reveals them. */
function useCollapsedItems(
  items: InboxItem[],
  initialCount: number,
  summary: Summary,
): InboxItem[] {
  const [shownCount, setShownCount] = useState(initialCount);
  if (items.length <= Math.max(MAX_UNCOLLAPSED_COUNT, shownCount + 1)) return items;

  const title = summary.getTitle(items.length - shownCount, shownCount);
  const card = (
    <InboxCard tint={summary.tint} label={summary.label} title={title} detail={summary.detail}>
      <Button
        variant="surface"
        label="Show them"
        accessibilityLabel={`Show them: ${title}`}
        onPress={() => setShownCount(shownCount + PAGE_SIZE)}
      />
    </InboxCard>
  );
  return [...items.slice(0, shownCount), { key: summary.label, sortTime: 0, layout: 'tile', card }];
}

export function InboxSection({ inbox }: { inbox: Inbox }): ReactElement {
  const tileStyle = useTileStyle();
  const overlaps = useCollapsedItems(inbox.overlaps, SHOWN_OVERLAP_COUNT, {
    tint: 'pink',
    label: 'Overlaps',
    getTitle: (hiddenCount) => `${hiddenCount} more coming up`,
    detail: 'In the next two weeks',
  });
  const dueItems = useCollapsedItems(inbox.dueItems, 0, {
    tint: 'blue',
    label: 'Still open',
    getTitle: (hiddenCount, shownCount) => `${hiddenCount} ${shownCount > 0 ? 'more' : 'to-dos'}`,
    detail: 'One at a time is fine',
  });

  return (
    <Section
      title="Needs you"
      accessory={
        <Text variant="button" color="primary">
          {countInboxItems(inbox)}
        </Text>
      }
    >
      <View className="flex-row flex-wrap gap-2.5">
        {[...inbox.rides, ...inbox.invites, ...overlaps, ...dueItems].map(
          ({ key, layout, card }) => (
            <Animated.View
              key={key}
              exiting={FadeOut.duration(MOTION_DURATION_MS)}
              layout={LinearTransition.duration(MOTION_DURATION_MS)}
              style={layout === 'wide' ? { width: '100%' } : tileStyle}
            >
              {card}
            </Animated.View>
          ),
        )}
      </View>
    </Section>
  );
}

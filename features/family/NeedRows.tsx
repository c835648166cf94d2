import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { IconBadge, ListRow, RowGroup, type IconName } from '@/components/ui';
import type { Tint } from '@/constants/theme';
import type { Need } from '@/features/people/needs';

const PAGE_SIZE = 20;

const BADGES: Record<Need['kind'], { icon: IconName; tint: Tint }> = {
  ride: { icon: 'car-outline', tint: 'orange' },
  overlap: { icon: 'layers-outline', tint: 'pink' },
  refill: { icon: 'medkit-outline', tint: 'pink' },
  todo: { icon: 'checkbox-outline', tint: 'blue' },
};

export function NeedRows({ needs }: { needs: readonly Need[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowGroup>
      {needs.slice(0, visibleCount).map((need) => (
        <ListRow
          key={need.key}
          title={need.title}
          subtitle={need.detail}
          leading={<IconBadge {...BADGES[need.kind]} />}
          hasChevron
          onPress={() => router.push(need.href)}
        />
      ))}
      {needs.length > visibleCount && (
        <ListRow
          title="Show more"
          titleColor="primary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

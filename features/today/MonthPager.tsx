import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, TextButton } from '@/components/ui';

interface MonthPagerProps {
  onMove(monthCount: 1 | -1): void;
  onReset(): void;
}

/** One pill, so that its arrows are not mistaken for the screen's back button. */
export function MonthPager({ onMove, onReset }: MonthPagerProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center rounded-full border border-border bg-surface">
      <View className="-my-px flex-row items-center">
        <IconButton
          variant="plain"
          icon="chevron-back"
          label="Previous month"
          onPress={() => onMove(-1)}
        />
        <TextButton label="Today" onPress={onReset} />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label="Next month"
          onPress={() => onMove(1)}
        />
      </View>
    </View>
  );
}

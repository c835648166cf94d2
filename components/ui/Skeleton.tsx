import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Placeholder cards, for when nothing is cached yet. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-2.5">
      {Array.from({ length: cardCount }, (_, index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-4"
        >
          <View className="h-10 w-10 rounded-badge bg-surface-inset" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-surface-inset" />
            <View className="h-3 w-2/5 rounded-full bg-surface-inset" />
          </View>
        </View>
      ))}
    </View>
  );
}

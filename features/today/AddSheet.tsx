import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionCard, Sheet, Text, TileGrid, type IconName, type SheetProps } from '@/components/ui';
import type { Tint } from '@/constants/theme';
import { QuickAddForm } from '@/features/tasks/QuickAddForm';

const STARTERS: { title: string; icon: IconName; tint: Tint; href: Href }[] = [
  { title: 'Event', icon: 'calendar-outline', tint: 'pink', href: '/events/new' },
  { title: 'Carpool', icon: 'car-outline', tint: 'orange', href: '/carpools/new' },
  { title: 'Checklist', icon: 'list-outline', tint: 'purple', href: '/lists/new' },
  { title: 'Refill', icon: 'medkit-outline', tint: 'blue', href: '/refills/new' },
];

export function AddSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="What’s on your mind?">
      <QuickAddForm onDone={onClose} />
      <View className="gap-2">
        <Text variant="label" className="px-1">
          Or start
        </Text>
        <TileGrid>
          {STARTERS.map(({ href, ...starter }) => (
            <ActionCard
              key={starter.title}
              {...starter}
              layout="compact"
              onPress={() => {
                onClose();
                router.push(href);
              }}
            />
          ))}
        </TileGrid>
      </View>
    </Sheet>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AvatarStack, Card, Text } from '@/components/ui';
import type { Tint } from '@/constants/theme';
import { formatPeople, type Circle } from '@/features/people/circles';
import type { Need } from '@/features/people/needs';
import { useCirclePeople } from '@/features/people/useCircles';
import { useNow } from '@/lib/runtime';

import { summarizeCircleNeeds } from './needSummaries';

interface CircleTileProps {
  circle: Circle;
  needs: readonly Need[];
  tint: Tint;
}

export function CircleTile({ circle, needs, tint }: CircleTileProps): ReactElement {
  const people = useCirclePeople(circle.id);
  const summary = summarizeCircleNeeds(needs, circle.id, useNow()) ?? formatPeople(people);
  return (
    <Card
      tint={tint}
      accessibilityLabel={`${circle.name}, ${summary}`}
      onPress={() => router.push(`/circles/${circle.id}`)}
      className="grow"
    >
      <AvatarStack people={people} maxCount={4} />
      <View className="mt-2">
        <Text variant="strong">{circle.name}</Text>
        <Text variant="secondary">{summary}</Text>
      </View>
    </Card>
  );
}

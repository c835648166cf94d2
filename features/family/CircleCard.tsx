import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Avatar, Button, Card, Icon, Text } from '@/components/ui';
import type { Circle } from '@/features/people/circles';
import { InviteSheet } from '@/features/people/InviteSheet';
import type { Need } from '@/features/people/needs';
import { getPersonLabel, type Person } from '@/features/people/people';
import { useCirclePeople } from '@/features/people/useCircles';

import { describeCircle } from './describeCircle';
import { summarizePersonNeeds } from './needSummaries';

const MAX_VISIBLE_PEOPLE = 12;
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_WIDTH = 74;
/** The screen's gutters and the card's padding. */
const HORIZONTAL_INSET = 56;

interface CircleCardProps {
  circle: Circle;
  needs: readonly Need[];
}

/** A circle at full width, with what each of its people needs. */
export function CircleCard({ circle, needs }: CircleCardProps): ReactElement {
  const people = useCirclePeople(circle.id);
  const [isInviting, setIsInviting] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor((width - HORIZONTAL_INSET) / MIN_COLUMN_WIDTH / fontScale);
  const columnCount = Math.max(2, Math.min(fittingColumnCount, MAX_COLUMN_COUNT));
  const openCircle = (): void => router.push(`/circles/${circle.id}`);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          onPress={openCircle}
          className="min-h-11 flex-1 justify-center active:opacity-60"
        >
          <View className="flex-row items-center gap-0.5">
            <Text variant="strong" className="shrink">
              {circle.name}
            </Text>
            <Icon name="chevron-forward" size={14} color="foreground-muted" />
          </View>
          <Text variant="secondary">{describeCircle(circle, people)}</Text>
        </Pressable>
        <Button
          variant="secondary"
          icon="person-add-outline"
          label="Invite"
          accessibilityLabel={`Invite to ${circle.name}`}
          onPress={() => setIsInviting(true)}
        />
      </View>
      <View className="-mx-2 flex-row flex-wrap gap-y-3">
        {people.slice(0, MAX_VISIBLE_PEOPLE).map((person) => (
          <View key={person.id} style={{ width: `${100 / columnCount}%` }}>
            <PersonButton person={person} needs={needs} />
          </View>
        ))}
      </View>
      {people.length > MAX_VISIBLE_PEOPLE && (
        <Button variant="ghost" label={`See all ${people.length}`} onPress={openCircle} />
      )}
      <InviteSheet circleId={circle.id} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Card>
  );
}

function PersonButton({ person, needs }: { person: Person; needs: readonly Need[] }): ReactElement {
  const label = getPersonLabel(person);
  const [summary = 'All set'] = summarizePersonNeeds(needs, person.id);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${summary}`}
      onPress={() => router.push(`/people/${person.id}`)}
      className="items-center px-0.5 active:opacity-60"
    >
      <Avatar name={person.name} color={person.color} size="huge" />
      <Text variant="rowTitle" numberOfLines={1} className="mt-1.5 max-w-full">
        {label}
      </Text>
      <Text variant="caption" className="text-center">
        {summary}
      </Text>
    </Pressable>
  );
}

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  Button,
  EmptyState,
  Screen,
  ScreenTitle,
  Section,
  TextButton,
  TileGrid,
} from '@/components/ui';
import type { Tint } from '@/constants/theme';
import type { Circle } from '@/features/people/circles';
import { EnterCodeSheet } from '@/features/people/EnterCodeSheet';
import { useCircles } from '@/features/people/useCircles';
import { useSync } from '@/lib/sync/hooks';
import { formatCount } from '@/utils/text';

import { CircleCard } from './CircleCard';
import { CircleTile } from './CircleTile';
import { useNeeds } from './useNeeds';
import { WaitingSection } from './WaitingSection';

const TILE_TINTS: Tint[] = ['green', 'pink', 'blue', 'yellow', 'orange'];

function openNewCircle(): void {
  router.push('/circles/new');
}

export function FamilyScreen(): ReactElement {
  const sync = useSync();
  const circles = useCircles();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  return (
    <Screen onRefresh={() => sync.synchronize()}>
      <ScreenTitle
        overline={circles.length > 0 ? formatCount(circles.length, 'circle') : 'Your people'}
        title="Family"
        accessory={
          <Button
            variant="secondary"
            icon="key-outline"
            label="Enter a code"
            className="max-w-[55%]"
            onPress={() => setIsEnteringCode(true)}
          />
        }
      />
      <OfflineBanner />
      <WaitingSection />
      {circles.length > 0 ? (
        <CirclesSection circles={circles} />
      ) : (
        <EmptyState
          icon="people-outline"
          title="Share the load"
          message="A circle is your household, a carpool, or anyone you plan with."
        >
          <Button size="large" icon="add" label="New circle" onPress={openNewCircle} />
        </EmptyState>
      )}
      <EnterCodeSheet isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
    </Screen>
  );
}

function CirclesSection({ circles }: { circles: Circle[] }): ReactElement {
  const needs = useNeeds();
  const householdCount = circles.filter((circle) => circle.isHousehold).length;
  const minCardCount = Math.max(householdCount, 1);
  // A single remaining tile would fill the width anyway, so it gets a card too.
  const cardCount = circles.length === minCardCount + 1 ? circles.length : minCardCount;

  return (
    <Section
      title="Your circles"
      accessory={<TextButton label="New circle" onPress={openNewCircle} />}
    >
      {circles.slice(0, cardCount).map((circle) => (
        <CircleCard key={circle.id} circle={circle} needs={needs} />
      ))}
      <TileGrid>
        {circles.slice(cardCount).map((circle, index) => (
          <CircleTile
            key={circle.id}
            circle={circle}
            needs={needs}
            tint={TILE_TINTS[index % TILE_TINTS.length] ?? 'green'}
          />
        ))}
      </TileGrid>
    </Section>
  );
}

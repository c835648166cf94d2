import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionCard } from '@/components/ui';
import { formatPeople, MAX_HOUSEHOLD_SEATS, type Circle } from '@/features/people/circles';
import { HouseholdStatusSheet } from '@/features/people/HouseholdStatusSheet';
import { useCirclePeople, useCircles } from '@/features/people/useCircles';
import { useProfile } from '@/lib/sync/hooks';

/** The ways to get a household: convert a circle that the user owns, or create one. */
export function HouseholdOptions(): ReactElement {
  const { id: userId } = useProfile();
  const ownedCircles = useCircles().filter(({ ownerId }) => ownerId === userId);
  return (
    <>
      {ownedCircles.map((circle) => (
        <ConvertCircleCard key={circle.id} circle={circle} />
      ))}
      <ActionCard
        icon="home-outline"
        tint="green"
        title="Start your household"
        description="Your plan covers everyone in it."
        onPress={() => router.push('/circles/new')}
      />
    </>
  );
}

function ConvertCircleCard({ circle }: { circle: Circle }): ReactElement | null {
  const others = useCirclePeople(circle.id).filter((person) => person.hasAccount && !person.isMe);
  const [isConfirming, setIsConfirming] = useState(false);
  if (others.length === 0 || others.length >= MAX_HOUSEHOLD_SEATS) return null;
  return (
    <>
      <ActionCard
        icon="people-outline"
        tint="purple"
        title={`Cover ${circle.name}`}
        description={`Share your plan with ${formatPeople(others)}.`}
        onPress={() => setIsConfirming(true)}
      />
      <HouseholdStatusSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        circle={circle}
        isHousehold
      />
    </>
  );
}

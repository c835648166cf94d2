import { useState, type ReactElement } from 'react';

import { Avatar, IconBadge, ListRow, RowGroup, Section } from '@/components/ui';
import { InviteSheet } from '@/features/people/InviteSheet';
import { useProfile } from '@/lib/sync/hooks';

import { HouseholdOptions } from './HouseholdOptions';
import type { Household } from './useHousehold';

interface HouseholdSectionProps {
  household: Household | null;
  isEntitled: boolean;
}

/** Who holds the seats, and the way to add someone. */
export function HouseholdSection({ household, isEntitled }: HouseholdSectionProps): ReactElement {
  const { id: userId } = useProfile();
  const [isInviting, setIsInviting] = useState(false);

  if (!household) {
    return (
      <Section title="Your household">
        <HouseholdOptions />
      </Section>
    );
  }

  const { circle, members } = household;
  const memberSubtitle = isEntitled ? 'Has a seat' : 'Gets a seat when you upgrade';
  return (
    <Section title="Your household">
      <RowGroup>
        {members.map(({ id, personId, name, color, role }) => (
          <ListRow
            key={id}
            title={personId === userId ? 'You' : name}
            subtitle={role === 'owner' ? `Owner of ${circle.name}` : memberSubtitle}
            leading={<Avatar name={name} color={color} />}
          />
        ))}
        {circle.ownerId === userId && (
          <ListRow
            title="Invite to the household"
            titleColor="primary"
            leading={<IconBadge icon="person-add-outline" />}
            onPress={() => setIsInviting(true)}
          />
        )}
      </RowGroup>
      <InviteSheet circleId={circle.id} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Section>
  );
}

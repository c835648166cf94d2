import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  ActionCard,
  Avatar,
  ListRow,
  MissingScreen,
  RowGroup,
  Screen,
  ScreenTitle,
  Section,
  Sheet,
  TileGrid,
} from '@/components/ui';
import { AddPersonForm } from '@/features/people/AddPersonForm';
import { InviteSheet } from '@/features/people/InviteSheet';
import { getPersonLabel } from '@/features/people/people';
import { useCirclePeople } from '@/features/people/useCircles';
import { usePeople } from '@/features/people/usePeople';
import { useRow, useRows } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { CircleMenu } from './CircleMenu';
import { describeCircle } from './describeCircle';
import { describeMember } from './describeMember';
import { summarizePersonNeeds } from './needSummaries';
import { OpenInvitesSection } from './OpenInvitesSection';
import { useNeeds } from './useNeeds';

export function CircleScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const circle = useRow('circle', id);
  const circlePeople = useCirclePeople(id);
  const [openSheet, setOpenSheet] = useState<'invite' | 'addPerson' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!circle) return <MissingScreen noun="circle" />;

  return (
    <Screen topBar={<CircleMenu circle={circle} />}>
      <ScreenTitle label={describeCircle(circle, circlePeople)} title={circle.name} />
      <OfflineBanner />
      <TileGrid>
        <ActionCard
          layout="tile"
          icon="person-add-outline"
          tint="purple"
          title="Invite"
          description="With a code, a link or an email"
          onPress={() => setOpenSheet('invite')}
        />
        <ActionCard
          layout="tile"
          icon="happy-outline"
          tint="yellow"
          title="Add by name"
          description="A child or a parent, with no account"
          onPress={() => setOpenSheet('addPerson')}
        />
      </TileGrid>
      <MembersSection circleId={id} />
      <OpenInvitesSection circle={circle} />
      <InviteSheet circleId={id} isOpen={openSheet === 'invite'} onClose={closeSheet} />
      <Sheet isOpen={openSheet === 'addPerson'} onClose={closeSheet} title="Add by name">
        <AddPersonForm scopeId={id} onAdded={closeSheet} />
      </Sheet>
    </Screen>
  );
}

function MembersSection({ circleId }: { circleId: string }): ReactElement {
  const people = usePeople();
  const circlePeople = useCirclePeople(circleId);
  const members = useRows('circleMember').filter((member) => member.scopeId === circleId);
  const needs = useNeeds();

  return (
    <Section title="People">
      <RowGroup>
        {circlePeople.map((person) => {
          const member = members.find(({ personId }) => personId === person.id);
          return (
            <ListRow
              key={person.id}
              title={getPersonLabel(person)}
              subtitle={joinDetails(
                member && describeMember(member, people),
                summarizePersonNeeds(needs, person.id)[0],
              )}
              leading={<Avatar name={person.name} color={person.color} />}
              hasChevron
              onPress={() => router.push(`/people/${person.id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

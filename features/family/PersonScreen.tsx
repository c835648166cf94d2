import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Avatar,
  MissingScreen,
  Notice,
  RowGroup,
  Screen,
  ScreenTitle,
  Section,
} from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { goBack } from '@/lib/navigation';
import { joinDetails } from '@/utils/text';

import { EditPersonButton } from './EditPersonButton';
import { MembershipRow } from './MembershipRow';
import { NeedRows } from './NeedRows';
import { sortNeeds, summarizePersonNeeds } from './needSummaries';
import { ShuttlesSection } from './ShuttlesSection';
import { UpcomingSection } from './UpcomingSection';
import { useMemberships } from './useMemberships';
import { useNeeds } from './useNeeds';

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = usePeople().get(id);
  const memberships = useMemberships(id);
  const needs = sortNeeds(useNeeds().filter((need) => need.personId === id));
  if (!person) return <MissingScreen noun="person" />;

  const isLastSharedCircle = memberships.length === 1 && !person.isMe;
  const accountLabel = person.hasAccount ? 'Has an account' : 'No account';

  return (
    <Screen topBar={<EditPersonButton person={person} />}>
      <ScreenTitle
        label={person.isMe ? 'You' : accountLabel}
        title={person.name}
        subtitle={joinDetails(...summarizePersonNeeds(needs, id))}
        accessory={<Avatar name={person.name} color={person.color} size="huge" />}
      />
      <Section title="What’s open">
        {needs.length > 0 ? (
          <NeedRows needs={needs} />
        ) : (
          <Notice tint="green" icon="sunny-outline" lead="All set." message="Nothing is open." />
        )}
      </Section>
      <ShuttlesSection personId={id} />
      <UpcomingSection personId={id} />
      {memberships.length > 0 && (
        <Section title="Circles">
          <RowGroup>
            {memberships.map((membership) => (
              <MembershipRow
                key={membership.member.id}
                person={person}
                membership={membership}
                onRemoving={() => isLastSharedCircle && goBack()}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

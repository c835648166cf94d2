import { useState, type ReactElement } from 'react';

import { Avatar, IconBadge, ListRow, RowGroup, Section, TextButton } from '@/components/ui';
import { InviteSheet } from '@/features/people/InviteSheet';
import type { Person } from '@/features/people/people';
import { useRow, useSync } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';

import { buildCandidateAddition } from '../carpoolEdits';
import type { Carpool } from '../rides';
import { useUnaskedPeople } from '../useUnaskedPeople';

/** The rest of a large circle is in the edit form. */
const MAX_LISTED_PEOPLE = 5;

/** Lets the organizer ask members who are not candidates, such as new ones, or invite more. */
export function MoreDriversSection({ carpool }: { carpool: Carpool }): ReactElement {
  const sync = useSync();
  const circle = useRow('circle', carpool.scopeId);
  const series = useRow('carpoolSeries', carpool.seriesId);
  const unaskedPeople = useUnaskedPeople(carpool);
  const [isInviting, setIsInviting] = useState(false);

  async function addCandidate({ id, name }: Person): Promise<void> {
    await sync.enqueue(buildCandidateAddition(carpool, series, id));
    showToast({ message: `We’ll ask ${name}.` });
  }

  return (
    <Section title="More drivers">
      <RowGroup>
        {unaskedPeople.slice(0, MAX_LISTED_PEOPLE).map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            subtitle="Not asked yet"
            leading={<Avatar name={person.name} color={person.color} />}
            trailingControl={
              <TextButton
                label="Ask"
                accessibilityLabel={`Ask ${person.name} to drive`}
                onPress={() => addCandidate(person)}
              />
            }
          />
        ))}
        <ListRow
          title="Invite a driver"
          subtitle={`Once they join ${circle?.name ?? 'the circle'}, you can ask them here`}
          leading={<IconBadge icon="person-add-outline" tint="purple" />}
          hasChevron
          onPress={() => setIsInviting(true)}
        />
      </RowGroup>
      <InviteSheet
        circleId={carpool.scopeId}
        isOpen={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </Section>
  );
}

import { useState, type ReactElement } from 'react';

import { ActionSheet, Avatar, ConfirmSheet, ListRow, RowGroup, Section } from '@/components/ui';
import { findPeople, type Person } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useRows } from '@/lib/sync/hooks';

import { useGuestLink } from './useGuestLink';
import { getGroupId, type Carpool } from '../rides';
import { useCarpoolPermissions } from '../useCarpoolPermissions';

/** The candidates without an account, with their personal links. Renders nothing without any. */
export function GuestDriversSection({ carpool }: { carpool: Carpool }): ReactElement | null {
  const { canManagePerson } = useCarpoolPermissions(carpool);
  // A former candidate stays listed while their link exists, so that it can be revoked.
  const linkedIds = useRows('guestLink')
    .filter((link) => link.groupId === getGroupId(carpool))
    .map((link) => link.personId);
  const guests = findPeople(usePeople(), [
    ...new Set([...carpool.candidateIds, ...linkedIds]),
  ]).filter((person) => !person.hasAccount && canManagePerson(person.id));
  if (guests.length === 0) return null;

  return (
    <Section title="Guest drivers">
      <RowGroup>
        {guests.map((guest) => (
          <GuestRow key={guest.id} carpool={carpool} guest={guest} />
        ))}
      </RowGroup>
    </Section>
  );
}

function GuestRow({ carpool, guest }: { carpool: Carpool; guest: Person }): ReactElement {
  const { link, shareLink, copyLink, revokeLink } = useGuestLink(carpool, guest);
  const [openSheet, setOpenSheet] = useState<'actions' | 'revoke' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isCandidate = carpool.candidateIds.includes(guest.id);
  const linkStatus = link?.hasEmail ? 'Link is on · gets ride emails' : 'Link is on';

  return (
    <>
      <ListRow
        title={guest.name}
        subtitle={link ? linkStatus : 'Send a link so they can answer'}
        accessibilityLabel={`${guest.name}’s link`}
        leading={<Avatar name={guest.name} color={guest.color} />}
        hasChevron
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={`${guest.name}’s link`}
        subtitle="It opens in any browser, and shows these rides with first names only."
        actions={[
          isCandidate && { icon: 'share-outline', label: 'Send link', onPress: shareLink },
          isCandidate && { icon: 'copy-outline', label: 'Copy link', onPress: copyLink },
          link !== undefined && {
            icon: 'close-circle-outline',
            label: 'Turn off link',
            isDestructive: true,
            onPress: () => setOpenSheet('revoke'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'revoke'}
        onClose={closeSheet}
        title="Turn off this link?"
        message={`It stops working right away. ${guest.name} keeps the rides they said yes to, and you can send a new link any time.`}
        confirmLabel="Turn it off"
        onConfirm={revokeLink}
      />
    </>
  );
}

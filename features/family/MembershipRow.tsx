import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, IconBadge, IconButton, ListRow } from '@/components/ui';
import type { Person } from '@/features/people/people';
import { PersonPickerSheet } from '@/features/people/PersonPickerSheet';
import { usePeople } from '@/features/people/usePeople';
import { buildUpdate } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';

import { describeMember } from './describeMember';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import type { Membership } from './useMemberships';

interface MembershipRowProps {
  person: Person;
  membership: Membership;
  onRemoving(): void;
}

/** One of a person's circles, with what the user may change about their membership. */
export function MembershipRow({
  person,
  membership: { circle, member, canManage },
  onRemoving,
}: MembershipRowProps): ReactElement {
  const sync = useSync();
  const people = usePeople();
  const [openSheet, setOpenSheet] = useState<'menu' | 'guardian' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasMenu = canManage && member.role !== 'owner';
  const menuTitle = `${person.name} in ${circle.name}`;

  return (
    <>
      <ListRow
        title={circle.name}
        subtitle={describeMember(member, people) ?? 'Member'}
        leading={<IconBadge icon={circle.isHousehold ? 'home-outline' : 'people-outline'} />}
        trailingControl={
          hasMenu && (
            <IconButton
              variant="plain"
              icon="ellipsis-horizontal"
              label={`Options for ${menuTitle}`}
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
        onPress={() => router.push(`/circles/${circle.id}`)}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={menuTitle}
        actions={[
          !person.hasAccount && {
            icon: 'notifications-outline',
            label: 'Change guardian',
            description: 'Who gets their nudges and ride updates',
            onPress: () => setOpenSheet('guardian'),
          },
          {
            icon: 'person-remove-outline',
            label: person.isMe ? 'Leave circle' : 'Remove from circle',
            isDestructive: true,
            onPress: () => setOpenSheet('remove'),
          },
        ]}
      />
      <PersonPickerSheet
        isOpen={openSheet === 'guardian'}
        onClose={closeSheet}
        title={`${person.name}’s guardian`}
        subtitle={`Gets their nudges from ${circle.name}`}
        scopeId={circle.id}
        mode="single"
        isEligible={(each) => each.hasAccount}
        selectedIds={member.guardianId ? [member.guardianId] : []}
        onChange={([guardianId]) =>
          sync.enqueue(buildUpdate('circleMember', member.id, { guardianId }))
        }
      />
      <RemoveMemberSheet
        isOpen={openSheet === 'remove'}
        onClose={closeSheet}
        circle={circle}
        person={person}
        onRemoving={onRemoving}
      />
    </>
  );
}

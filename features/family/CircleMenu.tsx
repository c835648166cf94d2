import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionSheet, IconButton, Sheet } from '@/components/ui';
import { hasOwnHousehold, type Circle } from '@/features/people/circles';
import { HouseholdStatusSheet } from '@/features/people/HouseholdStatusSheet';
import { useCirclePeople, useCircles } from '@/features/people/useCircles';
import { useOwnPerson } from '@/features/people/useOwnPerson';
import { buildUpdate } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';

import { DeleteCircleSheet } from './DeleteCircleSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RenameCircleForm } from './RenameCircleForm';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

type SheetName =
  'menu' | 'rename' | 'markHousehold' | 'unmarkHousehold' | 'transfer' | 'leave' | 'delete';

export function CircleMenu({ circle }: { circle: Circle }): ReactElement {
  const sync = useSync();
  const ownPerson = useOwnPerson();
  const ownsHousehold = hasOwnHousehold(useCircles(), ownPerson.id);
  const hasSuccessor = useCirclePeople(circle.id).some((each) => each.hasAccount && !each.isMe);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isOwner = circle.ownerId === ownPerson.id;

  const getSheetProps = (name: SheetName): { isOpen: boolean; onClose(): void } => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  async function renameCircle(name: string): Promise<void> {
    await sync.enqueue(buildUpdate('circle', circle.id, { name }));
    setOpenSheet(null);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Circle options"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={circle.name}
        actions={[
          isOwner && {
            icon: 'create-outline',
            label: 'Rename',
            onPress: () => setOpenSheet('rename'),
          },
          isOwner &&
            (circle.isHousehold || !ownsHousehold) && {
              icon: 'home-outline',
              label: circle.isHousehold ? 'Not my household' : 'Make it my household',
              description: circle.isHousehold ? undefined : 'Its members then share your plan',
              onPress: () => setOpenSheet(circle.isHousehold ? 'unmarkHousehold' : 'markHousehold'),
            },
          isOwner &&
            hasSuccessor && {
              icon: 'swap-horizontal-outline',
              label: 'Transfer ownership',
              description: 'Do this first if you want to leave',
              onPress: () => setOpenSheet('transfer'),
            },
          {
            icon: isOwner ? 'trash-outline' : 'exit-outline',
            label: isOwner ? 'Delete circle' : 'Leave circle',
            isDestructive: true,
            onPress: () => setOpenSheet(isOwner ? 'delete' : 'leave'),
          },
        ]}
      />
      <Sheet {...getSheetProps('rename')} title="Rename circle">
        <RenameCircleForm initialName={circle.name} onSave={renameCircle} />
      </Sheet>
      <HouseholdStatusSheet {...getSheetProps('markHousehold')} circle={circle} isHousehold />
      <HouseholdStatusSheet
        {...getSheetProps('unmarkHousehold')}
        circle={circle}
        isHousehold={false}
      />
      <TransferOwnershipSheet {...getSheetProps('transfer')} circle={circle} />
      <RemoveMemberSheet
        {...getSheetProps('leave')}
        circle={circle}
        person={ownPerson}
        onRemoving={() => router.dismissTo('/family')}
      />
      <DeleteCircleSheet {...getSheetProps('delete')} circle={circle} />
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { Avatar, Button, ListRow, Notice, RowGroup, Sheet, type SheetProps } from '@/components/ui';
import type { Circle } from '@/features/people/circles';
import type { Person } from '@/features/people/people';
import { useCirclePeople } from '@/features/people/useCircles';
import { useOnlineCommand } from '@/features/people/useOnlineCommand';
import { showToast } from '@/lib/toast';

interface TransferOwnershipSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  circle: Circle;
}

export function TransferOwnershipSheet({
  circle,
  isOpen,
  onClose,
}: TransferOwnershipSheetProps): ReactElement {
  const runOnlineCommand = useOnlineCommand();
  const candidates = useCirclePeople(circle.id).filter((each) => each.hasAccount && !each.isMe);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const newOwner = candidates.find((person) => person.id === selectedId);

  async function transferOwnership({ id, name }: Person): Promise<void> {
    await runOnlineCommand((api) =>
      api.request('put', '/circles/{circle_id}/owner', {
        path: { circle_id: circle.id },
        body: { ownerId: id },
      }),
    );
    onClose();
    showToast({ message: `${name} now owns ${circle.name}.` });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose a new owner"
      subtitle="You’ll stay a member. Only they can hand it back."
    >
      <RowGroup>
        {candidates.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            leading={<Avatar name={person.name} color={person.color} />}
            selection={{ role: 'radio', isSelected: person.id === selectedId }}
            onPress={() => setSelectedId(person.id)}
          />
        ))}
      </RowGroup>
      {circle.isHousehold && (
        <Notice
          tint="yellow"
          icon="home-outline"
          message={`${circle.name} stops being your household, so its members stop sharing your plan.`}
        />
      )}
      <Button
        size="large"
        label={newOwner ? `Make ${newOwner.name} the owner` : 'Choose someone'}
        isDisabled={!newOwner}
        onPress={() => newOwner && transferOwnership(newOwner)}
      />
    </Sheet>
  );
}

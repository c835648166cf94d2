import { useState, type ReactElement } from 'react';

import { Button, IconButton, Sheet } from '@/components/ui';
import type { Person } from '@/features/people/people';
import { buildUpdate } from '@/lib/sync/edits';
import type { MutationValues } from '@/lib/sync/entities';
import { useSync } from '@/lib/sync/hooks';

import { ColorField } from './ColorField';
import { NameForm } from './NameForm';
import { useMemberships } from './useMemberships';

/** Edits `person` in every circle where the user may. Renders nothing if there is none. */
export function EditPersonButton({ person }: { person: Person }): ReactElement | null {
  const sync = useSync();
  const memberships = useMemberships(person.id).filter(({ canManage }) => canManage);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function updateMembers(values: MutationValues<'circleMember', 'update'>): Promise<void> {
    return sync.enqueue(
      ...memberships.map(({ member }) => buildUpdate('circleMember', member.id, values)),
    );
  }

  async function saveName(name: string): Promise<void> {
    if (name !== person.name) await updateMembers({ name });
    closeSheet();
  }

  if (memberships.length === 0) return null;
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${person.name}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={`Edit ${person.name}`}>
        <ColorField person={person} onChange={(color) => updateMembers({ color })} />
        {person.hasAccount ? (
          <Button size="large" label="Done" onPress={closeSheet} />
        ) : (
          <NameForm label="Name" initialName={person.name} onSave={saveName} />
        )}
      </Sheet>
    </>
  );
}

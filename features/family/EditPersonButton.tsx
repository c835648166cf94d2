import { useState, type ReactElement } from 'react';

import { IconButton, Sheet } from '@/components/ui';
import type { Person } from '@/features/people/people';
import { buildUpdate } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';

import { EditPersonForm, type PersonChanges } from './EditPersonForm';
import { useMemberships } from './useMemberships';

/** Edits `person` in every circle where the user may. Renders nothing if there is none. */
export function EditPersonButton({ person }: { person: Person }): ReactElement | null {
  const sync = useSync();
  const memberships = useMemberships(person.id).filter(({ canManage }) => canManage);
  const [isOpen, setIsOpen] = useState(false);
  const title = `Edit ${person.name}`;

  async function saveChanges(changes: PersonChanges): Promise<void> {
    await sync.enqueue(
      ...memberships.map(({ member }) => buildUpdate('circleMember', member.id, changes)),
    );
    setIsOpen(false);
  }

  if (memberships.length === 0) return null;
  return (
    <>
      <IconButton icon="create-outline" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <EditPersonForm person={person} onSave={saveChanges} />
      </Sheet>
    </>
  );
}

import { useProfile } from '@/lib/sync/hooks';

import type { Person } from './people';
import { usePeople } from './usePeople';

export function useOwnPerson(): Person {
  const { id: userId } = useProfile();
  const person = usePeople().get(userId);
  if (!person) throw new Error(`usePeople has no entry for user ${userId}.`);
  return person;
}

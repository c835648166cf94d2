import { useMemo } from 'react';

import { useProfile, useRows, useTable } from '@/lib/sync/hooks';

import { collectPeople, type People, type Person } from './people';

/** The user, and everyone who shares a circle with them, by person id. */
export function usePeople(): People {
  const profile = useProfile();
  const members = useRows('circleMember');
  const circles = useTable('circle');
  return useMemo(() => collectPeople(profile, members, circles), [profile, members, circles]);
}

/** The people whom a row in `scopeId` can name: a circle's members, or everyone for a private row. */
export function useScopePeople(scopeId: string): Person[] {
  const { id: userId } = useProfile();
  const people = usePeople();
  const members = useRows('circleMember');
  return useMemo(() => {
    const memberIds = new Set(
      members.filter((member) => member.scopeId === scopeId).map((member) => member.personId),
    );
    return [...people.values()].filter(({ id }) => scopeId === userId || memberIds.has(id));
  }, [people, members, scopeId, userId]);
}

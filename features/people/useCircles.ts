import { useMemo } from 'react';

import { useProfile, useRows } from '@/lib/sync/hooks';

import { sortCircles, type Circle } from './circles';
import type { Person } from './people';
import { useScopePeople } from './usePeople';

/** The user's circles, in display order. */
export function useCircles(): Circle[] {
  const { id: userId } = useProfile();
  const circles = useRows('circle');
  return useMemo(() => sortCircles(circles, userId), [circles, userId]);
}

/** The user, then the circle's other account holders, then its tracked people. */
export function useCirclePeople(circleId: string): Person[] {
  const people = useScopePeople(circleId);
  return useMemo(
    () => [
      ...people.filter((person) => person.hasAccount),
      ...people.filter((person) => !person.hasAccount),
    ],
    [people],
  );
}

import { useMemo } from 'react';

import type { Need } from '@/features/people/needs';
import { useTaskNeeds } from '@/features/tasks/useTaskNeeds';

import { sortNeeds } from './needSummaries';

/** What every feature reports as open, soonest first. */
export function useNeeds(): Need[] {
  const taskNeeds = useTaskNeeds();
  return useMemo(() => sortNeeds([...taskNeeds]), [taskNeeds]);
}

import { useMemo } from 'react';

import { listBusyTitles } from './agenda';
import type { Drive } from './drives';
import { useAgendaInput } from './useAgenda';

/** Returns a function that lists what clashes with a drive that the user might take. */
export function useBusyTitles(drives: readonly Drive[]): (proposedDrive: Drive) => string[] {
  const input = useAgendaInput(drives, 'all');
  return useMemo(() => (proposedDrive) => listBusyTitles(input, proposedDrive), [input]);
}

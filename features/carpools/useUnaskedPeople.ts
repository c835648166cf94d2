import type { Person } from '@/features/people/people';
import { useScopePeople } from '@/features/people/usePeople';
import { useRow } from '@/lib/sync/hooks';

import type { Carpool } from './rides';

/** The circle's other account holders who are neither riders nor candidates of `carpool`. */
export function useUnaskedPeople(carpool: Carpool): Person[] {
  const seriesCandidateIds = useRow('carpoolSeries', carpool.seriesId)?.candidateIds ?? [];
  const involvedIds = [...carpool.riderIds, ...carpool.candidateIds, ...seriesCandidateIds];
  return useScopePeople(carpool.scopeId).filter(
    ({ id, hasAccount, isMe }) => hasAccount && !isMe && !involvedIds.includes(id),
  );
}

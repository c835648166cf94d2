import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reply } from '@/lib/api/types';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useProfile, useSyncStatus } from '@/lib/sync/hooks';
import { formatIsoDate } from '@/utils/formatDate';

import { useIsEntitled } from './useIsEntitled';

const QUERY_KEY = ['assistAllowance'];

interface AssistAllowance {
  limit: number;
  remainingCount: number;
  resetsOn: string;
}

/** Replaces the cached allowance with one that came in another reply. */
export function storeAssistAllowance(
  queryClient: QueryClient,
  allowance: Reply<'post', '/assists'>,
): void {
  queryClient.setQueryData(QUERY_KEY, allowance);
}

/** Null when the user has no limit, or this month's allowance has not been fetched yet. */
export function useAssistAllowance(): AssistAllowance | null {
  const { api } = useSession();
  const { aiAssistsUsed } = useProfile();
  const isEntitled = useIsEntitled();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const today = formatIsoDate(useNow());
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.request('post', '/assists', {}),
    enabled: false,
  });
  useEffect(() => void refetch(), [refetch, aiAssistsUsed, isEntitled, isOffline, today]);

  if (isEntitled || !data?.limit || data.resetsOn <= today) return null;
  const { limit, used, resetsOn } = data;
  return { limit, remainingCount: Math.max(0, limit - used), resetsOn };
}

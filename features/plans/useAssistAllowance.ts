import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Reply } from '@/lib/api/types';
import { useSession } from '@/lib/session/SessionContext';
import { useProfile, useSyncStatus } from '@/lib/sync/hooks';

import { useIsEntitled } from './useIsEntitled';

/** The latest known allowance. Undefined until it has been fetched once. */
export function useAssistAllowance(): Reply<'post', '/assists'> | undefined {
  const { api } = useSession();
  const { aiAssistsUsed } = useProfile();
  const isEntitled = useIsEntitled();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { data, refetch } = useQuery({
    queryKey: ['assistAllowance'],
    queryFn: () => api.request('post', '/assists', {}),
    enabled: false,
  });
  useEffect(() => void refetch(), [refetch, aiAssistsUsed, isEntitled, isOffline]);
  return data;
}

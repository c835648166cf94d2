import { useEffect, useRef } from 'react';

import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useSyncStatus } from '@/lib/sync/hooks';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { submitStoreReceipt } from './submitStoreReceipt';
import { useIsEntitled } from './useIsEntitled';

/** Submits the store's receipt at launch, on foreground, on reconnection and when access ends. */
export function useStoreReceiptSync(): void {
  const { billing } = useServices();
  const session = useSession();
  const isEntitled = useIsEntitled();
  const isOffline = useSyncStatus((status) => status.isOffline);

  useForegroundEffect(() => void submitStoreReceipt(billing, session));

  const previous = useRef({ isEntitled, isOffline });
  useEffect(() => {
    const hasExpired = previous.current.isEntitled && !isEntitled;
    const hasReconnected = previous.current.isOffline && !isOffline;
    previous.current = { isEntitled, isOffline };
    if (hasExpired || hasReconnected) void submitStoreReceipt(billing, session);
  }, [billing, session, isEntitled, isOffline]);
}

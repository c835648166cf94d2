import type { ReactElement } from 'react';

import { Button, Screen, ScreenTitle, Skeleton } from '@/components/ui';
import { useRuntime } from '@/lib/runtime';
import { useSync, useSyncStatus } from '@/lib/sync/hooks';

import { FailureScreen } from './FailureScreen';

/** Shown while this phone holds no rows of the signed-in account. */
export function FirstSyncScreen(): ReactElement {
  const { sessions } = useRuntime();
  const sync = useSync();
  const { isOffline, hasQueuedEdits } = useSyncStatus((status) => ({
    isOffline: status.isOffline,
    hasQueuedEdits: status.pendingEntries.length > 0,
  }));

  if (isOffline) {
    return (
      <FailureScreen
        message="Porchlight needs a connection once, to bring your things to this phone."
        onRetry={() => sync.synchronize()}
      >
        {!hasQueuedEdits && (
          <Button variant="ghost" label="Sign out" onPress={() => sessions.signOut()} />
        )}
      </FailureScreen>
    );
  }
  return (
    <Screen onBack={null}>
      <ScreenTitle overline="One moment" title="Welcome in" />
      <Skeleton cardCount={4} />
    </Screen>
  );
}

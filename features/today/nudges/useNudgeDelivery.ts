import { useEffect } from 'react';

import { handleNudgeResponse } from '@/features/nudges/delivery/handleNudgeResponse';
import { useHealthSetting } from '@/features/nudges/settings/useHealthSetting';
import { useNotificationPermission } from '@/features/nudges/settings/useNotificationPermission';
import { useRuntime } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { showErrorToast } from '@/lib/toast';

import { NUDGE_TARGETS } from './nudgeTargets';
import { reconcileNudges } from './reconcileNudges';

/** Keeps notifications scheduled and answers their taps. Mount it once, above the signed-in stack. */
export function useNudgeDelivery(): void {
  const runtime = useRuntime();
  const session = useSession();
  const { clock, push } = runtime.services;
  const permissionStatus = useNotificationPermission().status;
  const isHealthEnabled = useHealthSetting().isEnabled;

  useEffect(() => {
    function requestReconciliation(): void {
      // The next clock tick retries a failed run.
      reconcileNudges(runtime).catch(console.warn);
    }
    requestReconciliation();
    const unsubscribeFromSync = session.sync.status.subscribe(requestReconciliation);
    const unsubscribeFromClock = clock.subscribe(requestReconciliation);
    return () => {
      unsubscribeFromSync();
      unsubscribeFromClock();
    };
  }, [runtime, session, clock, permissionStatus, isHealthEnabled]);

  useEffect(
    () =>
      push.subscribeToResponses((response) => {
        handleNudgeResponse(response, NUDGE_TARGETS, session, clock.getNow()).catch(showErrorToast);
      }),
    [push, session, clock],
  );
}

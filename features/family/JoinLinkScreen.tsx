import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useServices, useSessionState } from '@/lib/runtime';
import { showErrorToast } from '@/lib/toast';

import { writeOpenedInviteCode } from './openedInviteCode';

/** Stores the link's code for `OpenedInviteSheet`, which offers it after sign-in and onboarding. */
export function JoinLinkScreen(): ReactElement | null {
  const code = useLocalSearchParams<{ '#'?: string }>()['#'];
  const { storage } = useServices();
  const isSignedIn = Boolean(useSessionState().session);
  const [isHandled, setIsHandled] = useState(false);

  useEffect(() => {
    if (!code) return;
    writeOpenedInviteCode(storage, code)
      .catch(showErrorToast)
      .finally(() => setIsHandled(true));
  }, [code, storage]);

  if (code && !isHandled) return null;
  return <Redirect href={isSignedIn ? '/' : '/welcome'} />;
}

import { Redirect, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { RefusedEditsSheet } from '@/components/RefusedEditsSheet';
import { SheetProvider } from '@/components/ui';
import { OpenedInviteSheet } from '@/features/family/OpenedInviteSheet';
import { useServices, useSessionState } from '@/lib/runtime';
import { SessionProvider, useSession } from '@/lib/session/SessionContext';
import { useRow } from '@/lib/sync/hooks';
import { startAutoSync } from '@/lib/sync/startAutoSync';
import { expireToast } from '@/lib/toast';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { FirstSyncScreen } from './FirstSyncScreen';
import { SessionEffects } from './SessionEffects';

export function SignedInLayout(): ReactElement {
  const { session } = useSessionState();
  if (!session) return <Redirect href="/welcome" />;
  return (
    <SessionProvider key={session.token} session={session}>
      <SignedInStack />
    </SessionProvider>
  );
}

function SignedInStack(): ReactElement {
  const { network, apiUrl } = useServices();
  const { sync, token, userId } = useSession();
  const profile = useRow('user', userId);

  useEffect(() => startAutoSync({ sync, network, apiUrl, token }), [sync, network, apiUrl, token]);
  useForegroundEffect(() => void sync.synchronize());
  // A toast can name this account's records, so it must not outlive the session.
  useEffect(() => expireToast, []);

  if (!profile) return <FirstSyncScreen />;
  return (
    <SheetProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={profile.isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!profile.isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <RefusedEditsSheet />
      <OpenedInviteSheet />
      <SessionEffects />
    </SheetProvider>
  );
}

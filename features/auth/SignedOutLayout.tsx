import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetProvider } from '@/components/ui';
import { useSessionState } from '@/lib/runtime';

export function SignedOutLayout(): ReactElement {
  const { session } = useSessionState();
  if (session) return <Redirect href="/" />;
  return (
    <SheetProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </SheetProvider>
  );
}

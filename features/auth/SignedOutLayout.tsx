import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionState } from '@/lib/runtime';

export function SignedOutLayout(): ReactElement {
  const { session } = useSessionState();
  if (session) return <Redirect href="/" />;
  return (
    <BottomSheetModalProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </BottomSheetModalProvider>
  );
}

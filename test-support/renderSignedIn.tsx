import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui';
import { AppProviders } from '@/features/shell/AppProviders';
import type { Schemas } from '@/lib/api/types';
import { SessionProvider } from '@/lib/session/SessionContext';

import { createOfflineSession, type OfflineSession } from './createOfflineSession';

// expo-router's testing library mocks Reanimated in a way that stops sheets from opening.
jest.dontMock('react-native-reanimated');

/** Renders `element` as the first route of an offline phone that has `rows` cached. */
export async function renderSignedIn(
  element: ReactElement,
  rows: Schemas['SyncRows'] = {},
): Promise<OfflineSession> {
  const offlineSession = await createOfflineSession(rows);
  const { runtime, session } = offlineSession;
  renderRouter({
    index: () => (
      <AppProviders runtime={runtime}>
        <SessionProvider session={session}>
          <BottomSheetModalProvider>{element}</BottomSheetModalProvider>
        </SessionProvider>
        <ToastHost />
      </AppProviders>
    ),
  });
  return offlineSession;
}

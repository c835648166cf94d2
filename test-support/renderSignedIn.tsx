import type { ReactElement } from 'react';

import { SheetProvider, ToastHost } from '@/components/ui';
import { AppProviders } from '@/features/shell/AppProviders';
import type { Schemas } from '@/lib/api/types';
import { SessionProvider } from '@/lib/session/SessionContext';

import { createOfflineSession, type OfflineSession } from './createOfflineSession';
import { renderRouter } from './renderRouter';

/** Renders `element` as the first route of an offline phone that has `rows` cached. */
export async function renderSignedIn(
  element: ReactElement,
  rows: Schemas['SyncRows'] = {},
): Promise<OfflineSession> {
  const offlineSession = await createOfflineSession(rows);
  const { runtime, session } = offlineSession;
  await renderRouter({
    index: () => (
      <AppProviders runtime={runtime}>
        <SessionProvider session={session}>
          <SheetProvider>{element}</SheetProvider>
        </SessionProvider>
        <ToastHost />
      </AppProviders>
    ),
  });
  return offlineSession;
}

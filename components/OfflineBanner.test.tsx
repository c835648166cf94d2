import { act, screen } from '@testing-library/react-native';

import { buildUpdate } from '@/lib/sync/edits';
import { USER_ID } from '@/test-support/factories';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { OfflineBanner } from './OfflineBanner';

test('the banner is absent until a sync has failed', async () => {
  await renderSignedIn(<OfflineBanner />);

  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('the banner gives the last sync and the number of queued edits', async () => {
  const { session } = await renderSignedIn(<OfflineBanner />);

  await act(async () => {
    await session.sync.enqueue(buildUpdate('user', USER_ID, { tone: 'firm' }));
    await session.sync.synchronize();
  });

  expect(screen.getByText('Offline. Synced 9:41 AM · 1 change saved here')).toBeOnTheScreen();
});

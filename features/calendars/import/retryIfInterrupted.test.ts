import { AppState } from 'react-native';

import { FeedDownloadError } from '@/services/feed/FeedDownloader';

import { retryIfInterrupted } from './retryIfInterrupted';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

const DOWNLOAD_ERROR = new FeedDownloadError('unreachable', 'The connection was lost.');

function startFailingRead() {
  const network = { isConnected: () => true, subscribe: jest.fn((_listener) => jest.fn()) };
  const read = jest.fn().mockRejectedValueOnce(DOWNLOAD_ERROR).mockResolvedValue('feed');
  return { network, result: retryIfInterrupted(network, read) };
}

it('reads again after the app was suspended', async () => {
  const { result } = startFailingRead();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  await expect(result).resolves.toBe('feed');
});

it('reads again after the connection changed', async () => {
  const { network, result } = startFailingRead();

  network.subscribe.mock.lastCall?.[0]();

  await expect(result).resolves.toBe('feed');
});

it('passes on a failure that nothing interrupted', async () => {
  await expect(startFailingRead().result).rejects.toBe(DOWNLOAD_ERROR);
});

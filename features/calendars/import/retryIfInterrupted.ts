import { AppState } from 'react-native';

import { FeedDownloadError } from '@/services/feed/FeedDownloader';
import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

/**
 * Calls `read` a second time if its download failed while the app state or the connection changed:
 * suspending the app breaks a download, through no fault of the feed.
 */
export async function retryIfInterrupted<Result>(
  network: NetworkMonitor,
  read: () => Promise<Result>,
): Promise<Result> {
  let isInterrupted = false;
  function recordInterruption(): void {
    isInterrupted = true;
  }
  const appStateSubscription = AppState.addEventListener('change', recordInterruption);
  const unsubscribeFromNetwork = network.subscribe(recordInterruption);
  try {
    return await read();
  } catch (error) {
    if (isInterrupted && error instanceof FeedDownloadError) return await read();
    throw error;
  } finally {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  }
}

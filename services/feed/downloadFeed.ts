import { create as createAxios, isAxiosError } from 'axios';

import {
  FeedDownloadError,
  MAX_FEED_MEGABYTES,
  type FeedDownloadErrorCode,
} from './FeedDownloader';

const MAX_FEED_BYTES = MAX_FEED_MEGABYTES * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 30_000;

// A separate instance, so that the API client's bearer header never reaches a feed host.
const feedClient = createAxios({
  headers: { Accept: 'text/calendar, */*;q=0.8' },
  responseType: 'text',
  withCredentials: false,
});

function classifyStatus(status: number): FeedDownloadErrorCode {
  if (status === 401 || status === 403) return 'access_denied';
  if (status === 404 || status === 410) return 'not_found';
  return status >= 500 ? 'server_error' : 'client_error';
}

function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const status = error.response?.status;
  // A connection that breaks during the body has a 2xx status.
  if (status === undefined || status < 300) {
    return new FeedDownloadError('unreachable', `Feed request failed with ${error.code}.`);
  }
  return new FeedDownloadError(classifyStatus(status), `Feed request returned HTTP ${status}.`);
}

/** `timeoutMs` covers the whole download, including the body. */
export async function downloadFeed(url: string, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<string> {
  const controller = new AbortController();
  let abortError: FeedDownloadError | undefined;

  function abortRequest(code: FeedDownloadErrorCode, message: string): void {
    abortError ??= new FeedDownloadError(code, message);
    controller.abort();
  }

  // The `timeout` option measures inactivity on iOS, so a slow body would never reach it.
  const timer = setTimeout(
    () => abortRequest('timeout', `Feed download exceeded ${timeoutMs} ms.`),
    timeoutMs,
  );
  try {
    const response = await feedClient.get<string>(url, {
      signal: controller.signal,
      // The XMLHttpRequest adapter ignores `maxContentLength`.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        if (Math.max(loaded, total) > MAX_FEED_BYTES) {
          abortRequest('too_large', `Feed exceeds ${MAX_FEED_BYTES} bytes.`);
        }
      },
    });
    // Progress counts compressed bytes on some platforms.
    if (response.data.length > MAX_FEED_BYTES) {
      throw new FeedDownloadError('too_large', `Feed exceeds ${MAX_FEED_BYTES} bytes.`);
    }
    return response.data;
  } catch (error) {
    throw abortError ?? convertRequestError(error);
  } finally {
    clearTimeout(timer);
  }
}

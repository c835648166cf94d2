export const MAX_FEED_MEGABYTES = 10;

export type FeedDownloadErrorCode =
  | 'invalid_link'
  | 'timeout'
  /** No response: DNS, TLS or connection failure. Also reported while the phone is offline. */
  | 'unreachable'
  /** HTTP 401 or 403. */
  | 'access_denied'
  /** HTTP 404 or 410. */
  | 'not_found'
  /** Any other status below 500 that is not a success. */
  | 'client_error'
  /** HTTP 500 and above. */
  | 'server_error'
  | 'too_large';

/** `message` never contains the URL, because a feed URL is a credential. */
export class FeedDownloadError extends Error {
  override readonly name = 'FeedDownloadError';
  readonly code: FeedDownloadErrorCode;

  constructor(code: FeedDownloadErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export interface FeedDownloader {
  /**
   * Converts a pasted link to the URL to store and download. Idempotent.
   * @throws {FeedDownloadError} `invalid_link`
   */
  normalizeUrl(link: string): string;
  /**
   * Normalizes `link` and returns the response body, which may be empty or not iCalendar.
   * @throws {FeedDownloadError}
   */
  download(link: string): Promise<string>;
}

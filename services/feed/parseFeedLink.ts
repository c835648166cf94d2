import { FeedDownloadError } from './FeedDownloader';

const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const ENCLOSING_CHARACTERS = /^[\s<"'“‘]+|[\s>"'”’]+$/g;
const PUNCTUATION_AFTER_EXTENSION = /(\.ics)[.,;]$/i;
const SCHEME = /^([a-z][a-z\d+.-]*):\/+/i;
const MAX_LINK_LENGTH = 2048;

const PROTOCOL_BY_SCHEME = new Map([
  ['http', 'http:'],
  ['https', 'https:'],
  ['webcal', 'http:'],
  ['webcals', 'https:'],
]);

function createInvalidLinkError(reason: string): FeedDownloadError {
  return new FeedDownloadError('invalid_link', `Invalid feed link: ${reason}.`);
}

/**
 * Parses a pasted link into an `http:` or `https:` URL. `webcal:` and a missing scheme map to
 * `http:`, which leaves the upgrade to HTTPS to the caller.
 */
export function parseFeedLink(link: string): URL {
  if (link.length > MAX_LINK_LENGTH) {
    throw createInvalidLinkError(`length ${link.length} exceeds ${MAX_LINK_LENGTH}`);
  }
  const text = link
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ENCLOSING_CHARACTERS, '')
    .replace(PUNCTUATION_AFTER_EXTENSION, '$1');
  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase();
  const protocol = PROTOCOL_BY_SCHEME.get(scheme ?? 'http');
  if (!protocol) throw createInvalidLinkError(`unsupported scheme "${scheme}"`);

  let url: URL;
  try {
    url = new URL(`${protocol}//${text.replace(SCHEME, '')}`);
  } catch {
    throw createInvalidLinkError('not a URL');
  }
  if (!scheme && url.username) throw createInvalidLinkError('an email address, not a URL');
  url.hash = '';
  return url;
}

/** Returns `link` as an HTTPS URL, because iOS and Android block cleartext HTTP. */
export function normalizeHttpsFeedUrl(link: string): string {
  const url = parseFeedLink(link);
  if (!url.hostname.includes('.')) throw createInvalidLinkError('the host has no domain');
  url.protocol = 'https:';
  return url.href;
}

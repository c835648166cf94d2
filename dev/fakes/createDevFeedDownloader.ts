import { downloadFeed } from '@/services/feed/downloadFeed';
import type { FeedDownloader } from '@/services/feed/FeedDownloader';
import { normalizeHttpsFeedUrl, parseFeedLink } from '@/services/feed/parseFeedLink';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function normalizeUrl(link: string): string {
  const url = parseFeedLink(link);
  return LOOPBACK_HOSTS.includes(url.hostname) ? url.href : normalizeHttpsFeedUrl(link);
}

/** The production downloader, except that loopback hosts are not upgraded to HTTPS. */
export function createDevFeedDownloader(): FeedDownloader {
  return { normalizeUrl, download: async (link) => downloadFeed(normalizeUrl(link)) };
}

import { downloadFeed } from './downloadFeed';
import type { FeedDownloader } from './FeedDownloader';
import { normalizeHttpsFeedUrl } from './parseFeedLink';

export function createHttpsFeedDownloader(): FeedDownloader {
  return {
    normalizeUrl: normalizeHttpsFeedUrl,
    download: async (link) => downloadFeed(normalizeHttpsFeedUrl(link)),
  };
}

import * as fc from 'fast-check';

import { createHttpsFeedDownloader } from './createHttpsFeedDownloader';
import { FeedDownloadError } from './FeedDownloader';

const { normalizeUrl, download } = createHttpsFeedDownloader();
const FEED_URL = 'https://school.example.org/Feeds/Term.ics';

describe('normalizeUrl', () => {
  it.each([
    FEED_URL,
    `  ${FEED_URL}\n`,
    `<${FEED_URL}>`,
    `“${FEED_URL}”`,
    `\u200E${FEED_URL}\u00A0`,
    `${FEED_URL}.`,
    `${FEED_URL}#today`,
    'https://school.example.org/Feeds/\r\nTerm.ics',
    'webcal://school.example.org/Feeds/Term.ics',
    'Webcals://school.example.org/Feeds/Term.ics',
    'http://school.example.org/Feeds/Term.ics',
    'http://school.example.org:80/Feeds/Term.ics',
    'webcal://school.example.org:443/Feeds/Term.ics',
    'HTTPS://School.Example.ORG/Feeds/Term.ics',
    'school.example.org/Feeds/Term.ics',
  ])('converts %j to the HTTPS URL', (link) => {
    expect(normalizeUrl(link)).toBe(FEED_URL);
  });

  it('preserves the port, the query and percent-encoding', () => {
    const url = 'https://example.org:8443/ical/dana%40example.org/basic.ics?Token=a%2Fb&team=U10';
    expect(normalizeUrl(url)).toBe(url);
  });

  it('encodes a space in the path', () => {
    expect(normalizeUrl('example.org/U10 Lions.ics')).toBe('https://example.org/U10%20Lions.ics');
  });

  it('upgrades a loopback host like any other', () => {
    expect(normalizeUrl('http://127.0.0.1:8000/a.ics')).toBe('https://127.0.0.1:8000/a.ics');
  });

  it.each([
    '',
    'soccer',
    'St. Mary school calendar',
    'https://',
    'dana@example.org',
    'mailto:dana@example.org',
    'ftp://example.org/a.ics',
    'file:///Downloads/a.ics',
  ])('rejects %j', (link) => {
    expect(() => normalizeUrl(link)).toThrow(expect.objectContaining({ code: 'invalid_link' }));
  });

  it('rejects pasted feed contents by their length', () => {
    expect(() => normalizeUrl('BEGIN:VCALENDAR\n'.repeat(1000))).toThrow(/exceeds 2048/);
  });

  it('returns an HTTPS URL or throws FeedDownloadError for any text', () => {
    const links = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webUrl());
    fc.assert(
      fc.property(links, (link) => {
        try {
          return normalizeUrl(link).startsWith('https://');
        } catch (error) {
          return error instanceof FeedDownloadError;
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true }), (link) => {
        const url = normalizeUrl(link);
        expect(normalizeUrl(url)).toBe(url);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('download', () => {
  it('rejects an invalid link instead of throwing synchronously', async () => {
    await expect(download('soccer')).rejects.toMatchObject({ code: 'invalid_link' });
  });
});

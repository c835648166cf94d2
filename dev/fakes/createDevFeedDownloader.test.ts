import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { downloadFeed } from '@/services/feed/downloadFeed';

import { createDevFeedDownloader } from './createDevFeedDownloader';

const { normalizeUrl, download } = createDevFeedDownloader();
const MEGABYTE = 1024 * 1024;
const FEED = 'BEGIN:VCALENDAR\r\nX-WR-CALNAME:Fußball ⚽\r\nEND:VCALENDAR\r\n';

let server: Server | undefined;

async function startFeedServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/private-token.ics`;
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

describe('normalizeUrl', () => {
  it.each([
    ['webcal://localhost:8000/a.ics', 'http://localhost:8000/a.ics'],
    ['127.0.0.1:8000/a.ics', 'http://127.0.0.1:8000/a.ics'],
    ['http://example.org/a.ics', 'https://example.org/a.ics'],
    ['http://localhost.example.org/a.ics', 'https://localhost.example.org/a.ics'],
  ])('converts %s to %s', (link, expectedUrl) => {
    expect(normalizeUrl(link)).toBe(expectedUrl);
  });
});

describe('download', () => {
  it('returns the body as UTF-8 text', async () => {
    const url = await startFeedServer((_, response) => response.end(FEED));
    expect(await download(url)).toBe(FEED);
  });

  it('returns a JSON body unparsed', async () => {
    const url = await startFeedServer((_, response) =>
      response.setHeader('Content-Type', 'application/json').end('{"error":"expired"}'),
    );
    expect(await download(url)).toBe('{"error":"expired"}');
  });

  it('follows a redirect', async () => {
    const url = await startFeedServer((request, response) =>
      request.url === '/moved.ics'
        ? response.end(FEED)
        : response.writeHead(302, { Location: '/moved.ics' }).end(),
    );
    expect(await download(url)).toBe(FEED);
  });

  it('sends no Authorization header', async () => {
    const url = await startFeedServer((request, response) =>
      response.end(request.headers.authorization ?? 'absent'),
    );
    expect(await download(url)).toBe('absent');
  });

  it.each([
    [400, 'client_error'],
    [401, 'access_denied'],
    [403, 'access_denied'],
    [404, 'not_found'],
    [410, 'not_found'],
    [429, 'client_error'],
    [500, 'server_error'],
    [503, 'server_error'],
  ])('reports HTTP %i as %s', async (status, code) => {
    const url = await startFeedServer((_, response) => response.writeHead(status).end());
    await expect(download(url)).rejects.toMatchObject({ code });
  });

  it('omits the URL from the error message', async () => {
    const url = await startFeedServer((_, response) => response.writeHead(404).end());
    await expect(download(url)).rejects.toThrow(/^Feed request returned HTTP 404\.$/);
  });

  it('reports a connection that closes without a response as unreachable', async () => {
    const url = await startFeedServer((request) => request.socket.destroy());
    await expect(download(url)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('reports a connection that closes during the body as unreachable', async () => {
    const url = await startFeedServer((_, response) =>
      response.write(FEED, () => response.destroy()),
    );
    await expect(download(url)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('times out when the body never ends', async () => {
    const url = await startFeedServer((_, response) => response.write(FEED));
    await expect(downloadFeed(url, 100)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('accepts exactly 10 MB', async () => {
    const url = await startFeedServer((_, response) => response.end('x'.repeat(10 * MEGABYTE)));
    expect((await download(url)).length).toBe(10 * MEGABYTE);
  });

  it('aborts on a Content-Length above 10 MB before the body has arrived', async () => {
    const url = await startFeedServer((_, response) =>
      response.writeHead(200, { 'Content-Length': 10 * MEGABYTE + 1 }).write(FEED),
    );
    await expect(download(url)).rejects.toMatchObject({ code: 'too_large' });
  });

  it('aborts a chunked body once it exceeds 10 MB', async () => {
    const url = await startFeedServer((_, response) => response.write('x'.repeat(11 * MEGABYTE)));
    await expect(download(url)).rejects.toMatchObject({ code: 'too_large' });
  });

  it('applies the limit to the decompressed size', async () => {
    const url = await startFeedServer((_, response) =>
      response.setHeader('Content-Encoding', 'gzip').end(gzipSync('x'.repeat(11 * MEGABYTE))),
    );
    await expect(download(url)).rejects.toMatchObject({ code: 'too_large' });
  });
});

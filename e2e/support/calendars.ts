import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ApiAccount } from './ApiAccount';
import { test as base } from './fixtures';

interface Feed {
  url: string;
  /** The response to the next request. */
  status: number;
  body: string;
  requestCount: number;
}

/** `events` maps a title to a UTC start such as `20270310T213000Z`. Each event lasts an hour. */
export function buildFeed(events: Record<string, string>): string {
  const eventLines = Object.entries(events).flatMap(([title, start]) => [
    'BEGIN:VEVENT',
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART:${start}`,
    'DURATION:PT1H',
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Swim team', ...eventLines, 'END:VCALENDAR'].join('\r\n');
}

/** Adds a private source that has never synced, and returns its id. */
export function addLinkSource(account: ApiAccount, label: string, url: string): Promise<string> {
  return account.mutate('calendarSource', 'create', {
    type: 'ics',
    label,
    color: '#4FA3A5',
    icon: 'sports',
    scopeId: account.userId,
    personIds: [account.userId],
    connection: { url },
  });
}

export const test = base.extend<{ feed: Feed }>({
  /** A feed on loopback that the test can change. It starts with one event tomorrow. */
  feed: async ({ world: _world }, provide) => {
    const body = buildFeed({ 'Swim practice': '20270310T130000Z' });
    const feed: Feed = { url: '', status: 200, body, requestCount: 0 };
    const server = createServer((_, response) => {
      feed.requestCount += 1;
      response.writeHead(feed.status, { 'Access-Control-Allow-Origin': '*' }).end(feed.body);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    feed.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/swim.ics`;
    await provide(feed);
    server.close();
  },
});

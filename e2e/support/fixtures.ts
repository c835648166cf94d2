import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { add, type Duration } from 'date-fns';
import serveFiles from 'serve-handler';

import { DevServer } from '@/test-support/DevServer';

import { ApiAccount } from './ApiAccount';
import { PREVIEW_DIRECTORY } from './exportPreview';
import { Phone } from './Phone';
import { START_TIME, TIME_ZONE } from './time';

interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface World {
  server: DevServer;
  /** Opens a new phone, signed in as `name` or signed out, at `path`. */
  openPhone(name: string | null, path?: string, options?: BrowserContextOptions): Promise<Phone>;
  getAccount(name: string): Promise<ApiAccount>;
  /** Sets the clock of the server and of every phone, runs the scheduler, and syncs. */
  setClock(instant: Date | string): Promise<void>;
  advanceClock(duration: Duration): Promise<void>;
  /** Newest first. */
  readEmails(address: string): Promise<Email[]>;
}

export const test = base.extend<{ world: World }, { previewUrl: string; devServer: DevServer }>({
  previewUrl: [
    async ({}, provide) => {
      const options = {
        public: PREVIEW_DIRECTORY,
        rewrites: [{ source: '**', destination: '/index.html' }],
      };
      const server = createServer((request, response) => serveFiles(request, response, options));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  devServer: [
    async ({ previewUrl }, provide) => {
      const server = await DevServer.create(`${previewUrl}/`);
      await provide(server);
      await server.destroy();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** The seeded server at `START_TIME`. A test fails if the app throws in any of its phones. */
  world: async ({ browser, devServer: server, previewUrl }, provide) => {
    await server.start();
    await server.http.post('/dev/reset', { now: START_TIME, timeZone: TIME_ZONE });
    const phones: Phone[] = [];
    const pageErrors: Error[] = [];

    async function getServerTime(): Promise<Date> {
      return new Date((await server.http.get('/dev/clock')).data.now);
    }

    async function openPhone(name: string | null, path = '/', options: BrowserContextOptions = {}) {
      const offsetMs = (await getServerTime()).getTime() - Date.now();
      const storedValues = {
        'porchlight-dev.apiUrl': server.url,
        'porchlight-dev.isHandleHidden': 'true',
        'porchlight-dev.clock': JSON.stringify({ state: { offsetMs }, version: 0 }),
        ...(name && {
          credentials: JSON.stringify((await ApiAccount.signIn(server, name)).credentials),
        }),
      };
      const localStorage = Object.entries(storedValues).map(([key, value]) => ({
        name: key,
        value,
      }));
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
        ...options,
      });
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => pageErrors.push(error));
      phones.push(phone);
      await phone.launch(path);
      return phone;
    }

    async function setClock(instant: Date | string) {
      const time = new Date(instant).getTime();
      const runningPhones = phones.filter(({ page }) => page.url().startsWith(previewUrl));
      for (const { page } of runningPhones) {
        await page.evaluate(
          (now) => window.porchlightDev.services.clock.setNow(new Date(now)),
          time,
        );
      }
      await server.http.put('/dev/clock', { now: new Date(time) });
      await Promise.all(runningPhones.map((phone) => phone.synchronize()));
    }

    await provide({
      server,
      openPhone,
      getAccount: (name) => ApiAccount.signIn(server, name),
      setClock,
      advanceClock: async (duration) => setClock(add(await getServerTime(), duration)),
      async readEmails(address) {
        const { data } = await server.http.get<Email[]>('/dev/mailbox');
        return data.filter((email) => email.to === address);
      },
    });

    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

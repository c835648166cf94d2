import { createFakeNetworkMonitor } from '@/dev/fakes/createFakeNetworkMonitor';
import { createMemoryStateStorage } from '@/dev/fakes/createMemoryStateStorage';

import { startAutoSync } from './startAutoSync';
import { createTestPhone, type TestPhone } from './testSupport/createTestPhone';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: (() => void) | null;
  onmessage?: (() => void) | null;
  onclose?: (() => void) | null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

let phone: TestPhone;
let network: ReturnType<typeof createFakeNetworkMonitor>;
let stopAutoSync: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeSocket });
  sockets = [];
  phone = await createTestPhone();
  network = createFakeNetworkMonitor(createMemoryStateStorage());
  const options = { network, apiUrl: 'https://api.example.com', token: 'token' };
  stopAutoSync = startAutoSync({ sync: phone.sync, ...options });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopAutoSync());

async function countPullsDuring(durationMs: number): Promise<number> {
  const initialCount = phone.server.requests.length;
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone.server.requests.length - initialCount;
}

it('syncs at the start', () => {
  expect(phone.server.requests).toMatchObject([{ url: '/sync' }]);
});

it('sends the token as the first message, not in the URL', () => {
  sockets[0]!.onopen!();

  expect(sockets[0]!.url).toBe('wss://api.example.com/live');
  expect(sockets[0]!.send.mock.calls).toEqual([['token']]);
});

it('syncs when the server signals a change', async () => {
  sockets[0]!.onmessage!();

  expect(await countPullsDuring(0)).toBe(1);
});

it('does not poll while the socket is open', async () => {
  expect(await countPullsDuring(600_000)).toBe(0);
});

it('retries a failed sync after a delay that doubles up to 30 seconds', async () => {
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  phone.server.interceptRequest = () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('No reply.');
  };

  await phone.sync.synchronize();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('stops retrying after a success', async () => {
  phone.server.isReachable = false;
  await phone.sync.synchronize();
  phone.server.isReachable = true;

  expect(await countPullsDuring(600_000)).toBe(1);
});

it('opens a new socket after one closes', async () => {
  sockets[0]!.onclose!();

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(2);
});

it('opens no socket without a connection', () => {
  network.store.setState({ isConnected: false });

  expect(sockets).toHaveLength(1);
});

it('reconnects and syncs at once when the connection returns', async () => {
  network.store.setState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(0);

  network.store.setState({ isConnected: true });

  expect([await countPullsDuring(0), sockets.length]).toEqual([1, 2]);
});

it('closes the socket and cancels its retries when stopped', async () => {
  phone.server.failRequests('/sync');
  await phone.sync.synchronize();

  stopAutoSync();

  expect(sockets[0]!.close).toHaveBeenCalled();
  expect(await countPullsDuring(600_000)).toBe(0);
});

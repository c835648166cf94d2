import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApi, type Api } from './createApi';
import { NetworkError } from './errors';

const ERROR_BODY = { code: 'refused', detail: 'Detail', message: 'Message' };

let handleRequest: RequestListener;
let api: Api;
const server = createServer((request, response) => handleRequest(request, response));
const onUnauthenticated = jest.fn();

function replyWith(status: number, body: string): void {
  handleRequest = (_, response) => response.writeHead(status).end(body);
}

function sendCommand(timeoutMs?: number): Promise<unknown> {
  return api.send({ method: 'post', url: '/circles' }, { timeoutMs });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const network = { isConnected: () => true, subscribe: () => () => undefined };
  api = createApi({ apiUrl, network, token: 'token', onUnauthenticated });
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

it('rejects with the status and body of a refusal', async () => {
  replyWith(409, JSON.stringify(ERROR_BODY));

  await expect(sendCommand()).rejects.toMatchObject({ status: 409, body: ERROR_BODY });
});

it.each([200, 404, 502])('treats an HTML page with status %d as no reply', async (status) => {
  replyWith(status, '<h1>Maintenance</h1>');

  await expect(sendCommand()).rejects.toBeInstanceOf(NetworkError);
});

it('treats a timeout as no reply', async () => {
  handleRequest = () => undefined;

  await expect(sendCommand(20)).rejects.toBeInstanceOf(NetworkError);
});

it('reports the server’s 401', async () => {
  replyWith(401, JSON.stringify(ERROR_BODY));

  await expect(sendCommand()).rejects.toThrow();

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it('does not report a proxy’s 401', async () => {
  replyWith(401, 'Proxy sign-in required');

  await expect(sendCommand()).rejects.toThrow();

  expect(onUnauthenticated).not.toHaveBeenCalled();
});

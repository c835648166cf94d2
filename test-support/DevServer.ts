import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { create, type AxiosInstance } from 'axios';

import { getVenvProgram, SERVER_DIRECTORY } from '@/dev/scripts/python';

const START_TIMEOUT_MS = 90_000;

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** The server's dev entry as a child process, on a free port and a database of its own. */
export class DevServer {
  readonly url: string;
  readonly http: AxiosInstance;
  private readonly databaseName = `porchlight_e2e_${randomUUID().slice(0, 8)}`;
  private child: ChildProcess | null = null;

  private constructor(
    private readonly port: number,
    private readonly appUrl: string,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    this.http = create({ baseURL: this.url, proxy: false, headers: { Connection: 'close' } });
  }

  static async create(appUrl = 'porchlight://'): Promise<DevServer> {
    const server = new DevServer(await findFreePort(), appUrl);
    await server.start();
    return server;
  }

  /** Does nothing if the server is running. */
  async start(): Promise<void> {
    if (this.child) return;
    const options = ['--port', String(this.port), '--app-url', this.appUrl];
    const child = spawn(getVenvProgram('python'), [...this.getBaseArguments(), ...options], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    let log = '';
    child.stderr.on('data', (chunk) => {
      log += chunk;
      if (String(chunk).includes('Traceback')) process.stderr.write(chunk);
    });
    this.child = child;

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await this.http.get('/health').catch(() => null))) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The dev server did not start:\n${log}`);
      }
      await sleep(100);
    }
  }

  /** Kills the process without warning, and keeps its database. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async destroy(): Promise<void> {
    await this.kill();
    execFileSync(getVenvProgram('python'), [...this.getBaseArguments(), '--drop'], {
      cwd: SERVER_DIRECTORY,
    });
  }

  private getBaseArguments(): string[] {
    return ['-m', 'dev.main', '--database', this.databaseName];
  }
}

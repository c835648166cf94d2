import type { NetworkMonitor } from '@/services/network/NetworkMonitor';

import type { SyncEngine } from './SyncEngine';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface AutoSyncOptions {
  sync: SyncEngine;
  network: NetworkMonitor;
  apiUrl: string;
  token: string;
}

/** A timer whose delay doubles with each use. The jitter spreads out reconnecting phones. */
function createBackoffTimer(callback: () => void): { start(): void; reset(): void } {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_RETRY_DELAY_MS;
  return {
    start() {
      if (timer !== undefined) return;
      timer = setTimeout(
        () => {
          timer = undefined;
          callback();
        },
        delayMs * (0.5 + Math.random() / 2),
      );
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      timer = undefined;
      delayMs = FIRST_RETRY_DELAY_MS;
    },
  };
}

/**
 * Syncs now, whenever the server signals a change, when the connection changes, and after failures.
 * Returns the function that stops it.
 */
export function startAutoSync({ sync, network, apiUrl, token }: AutoSyncOptions): () => void {
  let socket: WebSocket | null = null;
  const syncTimer = createBackoffTimer(() => void sync.synchronize());
  const socketTimer = createBackoffTimer(reconnect);

  function disconnect(): void {
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reconnect(): void {
    disconnect();
    // This also reveals why a socket closed: an unreachable server, or a revoked session.
    void sync.synchronize();
    if (!network.isConnected()) return;

    const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    newSocket.onopen = () => newSocket.send(token);
    newSocket.onmessage = () => {
      socketTimer.reset();
      void sync.synchronize();
    };
    newSocket.onclose = () => socketTimer.start();
    socket = newSocket;
  }

  const unsubscribeFromNetwork = network.subscribe(reconnect);
  const unsubscribeFromStatus = sync.status.subscribe(({ isOffline }) =>
    isOffline ? syncTimer.start() : syncTimer.reset(),
  );
  reconnect();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromStatus();
    syncTimer.reset();
    socketTimer.reset();
    disconnect();
  };
}

export interface NetworkMonitor {
  /** False when the phone has no connection. True does not mean that the server is reachable. */
  isConnected(): boolean;
  subscribe(listener: () => void): () => void;
}

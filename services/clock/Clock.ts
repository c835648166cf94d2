export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever the displayed time may have changed. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

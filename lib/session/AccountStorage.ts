import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** One account's keys in the phone's storage. Writes run in order, and stop once it is closed. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `account/${userId}/`;
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.keyPrefix + key);
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + prefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setItems([[key, value]]);
  }

  setItems(items: [key: string, value: string][]): Promise<void> {
    return this.queueWrite(items, () =>
      this.storage.multiSet(items.map(([key, value]) => [this.keyPrefix + key, value])),
    );
  }

  removeItem(key: string): Promise<void> {
    return this.removeItems([key]);
  }

  removeItems(keys: string[]): Promise<void> {
    return this.queueWrite(keys, () =>
      this.storage.multiRemove(keys.map((key) => this.keyPrefix + key)),
    );
  }

  /** Ignores all later writes, then deletes every key that does not start with `keptPrefix`. */
  async closeAndErase(keptPrefix?: string): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
    const keys = (await this.listKeys('')).filter(
      (key) => keptPrefix === undefined || !key.startsWith(keptPrefix),
    );
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
  }

  private queueWrite(items: unknown[], write: () => Promise<void>): Promise<void> {
    // AsyncStorage rejects an empty batch.
    if (this.isClosed || items.length === 0) return Promise.resolve();
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}

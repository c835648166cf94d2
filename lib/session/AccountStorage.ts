import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

/** One account's keys in the phone's storage. Writes run in order. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isWritable: (key: string) => boolean = () => true;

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
    const writableItems = items.filter(([key]) => this.isWritable(key));
    return this.queueWrite(writableItems, () =>
      this.storage.multiSet(writableItems.map(([key, value]) => [this.keyPrefix + key, value])),
    );
  }

  removeItem(key: string): Promise<void> {
    return this.removeItems([key]);
  }

  removeItems(keys: string[]): Promise<void> {
    const writableKeys = keys.filter(this.isWritable);
    return this.queueWrite(writableKeys, () =>
      this.storage.multiRemove(writableKeys.map((key) => this.keyPrefix + key)),
    );
  }

  /** Deletes every key that does not start with `keptPrefix`, and ignores later writes to those. */
  async closeAndErase(keptPrefix?: string): Promise<void> {
    const isKept = (key: string): boolean => keptPrefix !== undefined && key.startsWith(keptPrefix);
    this.isWritable = isKept;
    await this.lastWrite;
    const keys = (await this.listKeys('')).filter((key) => !isKept(key));
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
  }

  private queueWrite(items: unknown[], write: () => Promise<void>): Promise<void> {
    // AsyncStorage rejects an empty batch.
    if (items.length === 0) return Promise.resolve();
    const result = this.lastWrite.then(write);
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}

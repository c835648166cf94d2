import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Assign to these to make the storage fail. All start at `Infinity`. */
  limits: {
    /** A write that would exceed this total is rejected, as on a full disk. */
    totalBytes: number;
    /** A larger value can be written but not read, as on Android. */
    readableValueBytes: number;
    /** Each key that is set or removed uses one. At zero every write is rejected. */
    remainingWriteCount: number;
  };
  getTotalBytes(): number;
}

/** As on iOS, a batch is not atomic: the keys before a rejected one stay written. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const limits = {
    totalBytes: Infinity,
    readableValueBytes: Infinity,
    remainingWriteCount: Infinity,
  };

  function getTotalBytes(): number {
    return [...values.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);
  }

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > limits.readableValueBytes) {
      throw new Error(`The value of "${key}" exceeds ${limits.readableValueBytes} bytes.`);
    }
    return value;
  }

  function consumeWrite(): void {
    if (limits.remainingWriteCount === 0) throw new Error('remainingWriteCount is 0.');
    limits.remainingWriteCount -= 1;
  }

  function writeValue(key: string, value: string): void {
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(values.get(key) ?? '');
    if (limits.totalBytes < Infinity && getTotalBytes() + addedBytes > limits.totalBytes) {
      throw new Error(`Writing "${key}" would exceed ${limits.totalBytes} bytes in total.`);
    }
    consumeWrite();
    values.set(key, value);
  }

  function removeValue(key: string): void {
    consumeWrite();
    values.delete(key);
  }

  return {
    values,
    limits,
    getTotalBytes,
    getItem: async (key) => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => removeValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (items) => items.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach(removeValue),
  };
}

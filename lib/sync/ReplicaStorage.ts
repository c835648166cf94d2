import type { AccountStorage } from '@/lib/session/AccountStorage';

import { EMPTY_TABLE, type AnyRow, type AnyTable, type Tables } from './entities';
import { EMPTY_REPLICA, type Replica } from './replica';

const KEY_PREFIX = 'replica/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const FORMAT_VERSION = 1;

interface Manifest extends Omit<Replica, 'tables'> {
  formatVersion: number;
  generation: number;
  /** Per entity, the storage key of each chunk. */
  chunkKeys: Record<string, Record<string, string>>;
}

/** Splits a table by the first hex digit of each id, since Android cannot read a 2 MB value. */
function splitIntoChunks(table: AnyTable): Record<string, AnyRow[]> {
  const chunks: Record<string, AnyRow[]> = {};
  for (const row of table.values()) (chunks[row.id.charAt(0)] ??= []).push(row);
  return chunks;
}

function hasSameRows(rows: AnyRow[], storedRows: AnyRow[] = []): boolean {
  return rows.length === storedRows.length && rows.every((row, i) => row === storedRows[i]);
}

function listChunkKeys(chunkKeys: Manifest['chunkKeys']): string[] {
  return Object.values(chunkKeys).flatMap((keys) => Object.values(keys));
}

/**
 * Persists the replica. Changed chunks go to new keys, and then one write of the manifest switches
 * the cursor and its rows together, so an interrupted save leaves the previous replica whole.
 */
export class ReplicaStorage {
  private storedTables: Tables = {};
  private chunkKeys: Manifest['chunkKeys'] = {};
  private generation = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: AccountStorage) {}

  /** Returns an empty replica if the stored one is unreadable; the next sync then refills it. */
  async load(): Promise<Replica> {
    try {
      const replica = await this.readReplica();
      await this.removeUnusedChunks();
      return replica;
    } catch {
      await this.clear();
      return EMPTY_REPLICA;
    }
  }

  /** Never rejects. If the disk is full, the stored copy is given up and the rows stay in memory. */
  save(replica: Replica): Promise<void> {
    return this.runInOrder(() => this.writeReplica(replica).catch(() => this.removeAllKeys()));
  }

  /** Never rejects. */
  clear(): Promise<void> {
    return this.runInOrder(() => this.removeAllKeys());
  }

  private runInOrder(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation).catch(() => undefined);
    this.lastOperation = result;
    return result;
  }

  private async readJson<T>(key: string): Promise<T> {
    const json = await this.storage.getItem(key);
    if (json === null) throw new Error(`Storage key "${key}" is missing.`);
    return JSON.parse(json);
  }

  private async readReplica(): Promise<Replica> {
    const { formatVersion, generation, chunkKeys, ...position } =
      await this.readJson<Manifest>(MANIFEST_KEY);
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`Replica formatVersion ${formatVersion} is not ${FORMAT_VERSION}.`);
    }
    const tableEntries = Object.entries(chunkKeys).map(async ([entity, keys]) => {
      const chunks = await Promise.all(
        Object.values(keys).map((key) => this.readJson<AnyRow[]>(key)),
      );
      return [entity, new Map(chunks.flat().map((row) => [row.id, row]))] as const;
    });
    this.storedTables = Object.fromEntries(await Promise.all(tableEntries));
    this.chunkKeys = chunkKeys;
    this.generation = generation;
    return { ...position, tables: this.storedTables };
  }

  private async writeReplica({ tables, ...position }: Replica): Promise<void> {
    const generation = ++this.generation;
    const chunkKeys = { ...this.chunkKeys };
    const newChunks: [string, string][] = [];

    for (const [entity, table] of Object.entries(tables)) {
      if (table === this.storedTables[entity]) continue;
      const storedChunks = splitIntoChunks(this.storedTables[entity] ?? EMPTY_TABLE);
      const keys: Record<string, string> = {};
      for (const [chunkName, rows] of Object.entries(splitIntoChunks(table))) {
        const storedKey = this.chunkKeys[entity]?.[chunkName];
        if (storedKey && hasSameRows(rows, storedChunks[chunkName])) {
          keys[chunkName] = storedKey;
        } else {
          const key = `${KEY_PREFIX}${entity}/${chunkName}/${generation}`;
          keys[chunkName] = key;
          newChunks.push([key, JSON.stringify(rows)]);
        }
      }
      chunkKeys[entity] = keys;
    }

    const manifest: Manifest = {
      formatVersion: FORMAT_VERSION,
      generation,
      chunkKeys,
      ...position,
    };
    await this.storage.setItems(newChunks);
    await this.storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));

    const usedKeys = new Set(listChunkKeys(chunkKeys));
    const replacedKeys = listChunkKeys(this.chunkKeys).filter((key) => !usedKeys.has(key));
    this.storedTables = tables;
    this.chunkKeys = chunkKeys;
    await this.storage.removeItems(replacedKeys);
  }

  /** Deletes the chunks that an interrupted save left behind. */
  private async removeUnusedChunks(): Promise<void> {
    const usedKeys = new Set([MANIFEST_KEY, ...listChunkKeys(this.chunkKeys)]);
    const keys = await this.storage.listKeys(KEY_PREFIX);
    await this.storage.removeItems(keys.filter((key) => !usedKeys.has(key)));
  }

  private async removeAllKeys(): Promise<void> {
    this.storedTables = {};
    this.chunkKeys = {};
    await this.storage.removeItem(MANIFEST_KEY);
    await this.removeUnusedChunks();
  }
}

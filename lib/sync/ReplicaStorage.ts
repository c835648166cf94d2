import { z } from 'zod';

import type { AccountStorage } from '@/lib/session/AccountStorage';

import { EMPTY_TABLE, type AnyRow, type AnyTable, type Tables } from './entities';
import { EMPTY_REPLICA, type Replica } from './replica';

const KEY_PREFIX = 'replica/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const FORMAT_VERSION = 1;
/** The largest table that is stored in 16 chunks rather than 256. */
const MAX_SMALL_TABLE_SIZE = 12_000;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  generation: z.int(),
  /** Per entity, the storage key of each chunk. */
  chunkKeys: z.record(z.string(), z.record(z.string(), z.string())),
  cursor: z.string(),
  scopeIds: z.array(z.string()),
  syncedAt: z.number().nullable(),
  clockOffset: z.number(),
});

type Manifest = z.infer<typeof manifestSchema>;

/** Splits a table by the leading hex digits of each id, since Android cannot read a 2 MB value. */
function splitIntoChunks(table: AnyTable): Record<string, AnyRow[]> {
  const digitCount = table.size > MAX_SMALL_TABLE_SIZE ? 2 : 1;
  const chunks: Record<string, AnyRow[]> = {};
  for (const row of table.values()) (chunks[row.id.slice(0, digitCount)] ??= []).push(row);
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
  /** Zero while no stored replica is known to be readable. */
  private generation = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: AccountStorage) {}

  /**
   * Returns an empty replica if the stored one is unreadable. The failure can be transient, so the
   * stored one is deleted only when the next save replaces it.
   */
  async load(): Promise<Replica> {
    try {
      const replica = await this.readReplica();
      void this.runInOrder(() => this.removeUnusedChunks());
      return replica;
    } catch {
      return EMPTY_REPLICA;
    }
  }

  /** Never rejects. If `replica` does not fit on the disk, nothing stays stored. */
  save(replica: Replica): Promise<void> {
    const replaceAllKeys = async (): Promise<void> => {
      await this.removeAllKeys();
      await this.writeReplica(replica).catch(() => this.removeAllKeys());
    };
    // The disk can have room for one replica, but not for old and new chunks side by side.
    return this.runInOrder(() =>
      this.generation === 0 ? replaceAllKeys() : this.writeReplica(replica).catch(replaceAllKeys),
    );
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
    const { generation, chunkKeys, cursor, scopeIds, syncedAt, clockOffset } = manifestSchema.parse(
      await this.readJson(MANIFEST_KEY),
    );
    const tableEntries = Object.entries(chunkKeys).map(async ([entity, keys]) => {
      const chunks = await Promise.all(
        Object.values(keys).map((key) => this.readJson<AnyRow[]>(key)),
      );
      return [entity, new Map(chunks.flat().map((row) => [row.id, row]))] as const;
    });
    this.storedTables = Object.fromEntries(await Promise.all(tableEntries));
    this.chunkKeys = chunkKeys;
    this.generation = generation;
    return { tables: this.storedTables, cursor, scopeIds, syncedAt, clockOffset };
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
    this.generation = 0;
    await this.storage.removeItem(MANIFEST_KEY);
    await this.removeUnusedChunks();
  }
}

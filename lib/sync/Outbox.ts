import { z } from 'zod';

import type { ErrorBody } from '@/lib/api/errors';
import type { AccountStorage } from '@/lib/session/AccountStorage';

import type { Edit } from './edits';

export const OUTBOX_KEY_PREFIX = 'outbox/';
export const OUTBOX_FORMAT_VERSION = 1;

/** Android cannot read back a value of about 2 MB. */
const MAX_ENTRY_BYTES = 1_500_000;

export type OutboxEntry = Edit & {
  formatVersion: number;
  /** The idempotency key. */
  id: string;
  /** Milliseconds on the server's clock. It increases strictly, and so orders the entries. */
  editedAt: number;
  /** Set once the server has refused the edit. The entry then waits for the user to see it. */
  refusal?: ErrorBody;
};

const storedEntrySchema = z
  .object({
    formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
    id: z.string(),
    editedAt: z.int(),
    previews: z.array(z.object({ entity: z.string(), rowId: z.string() })),
  })
  .and(
    z.union([
      z.object({ kind: z.literal('mutation'), values: z.object({}) }),
      z.object({ kind: z.literal('command'), request: z.object({ url: z.string() }) }),
    ]),
  );

/** An oversized entry is stored without its previews, which the server does not need. */
function serializeEntry(entry: OutboxEntry): string {
  const json = JSON.stringify(entry);
  const isOversized = new TextEncoder().encode(json).length > MAX_ENTRY_BYTES;
  return isOversized ? JSON.stringify({ ...entry, previews: [] }) : json;
}

function getEntryKey(id: string): string {
  return OUTBOX_KEY_PREFIX + id;
}

function createUnreadableEntry(id: string): OutboxEntry {
  return {
    formatVersion: OUTBOX_FORMAT_VERSION,
    id,
    editedAt: 0,
    kind: 'mutation',
    entity: '',
    action: 'update',
    rowId: '',
    values: {},
    previews: [],
    refusal: {
      code: 'unreadable_edit',
      detail: `Outbox entry ${id} could not be read from storage.`,
      message: 'A change waiting on this phone couldn’t be read back. Check your latest edits.',
    },
  };
}

/** The queued edits. Each has its own storage key, so a damaged one never affects the others. */
export class Outbox {
  entries: readonly OutboxEntry[] = [];

  constructor(private readonly storage: AccountStorage) {}

  async load(): Promise<void> {
    const keys = await this.storage.listKeys(OUTBOX_KEY_PREFIX);
    this.setEntries(await Promise.all(keys.map((key) => this.readEntry(key))));
  }

  /** If storage rejects any of `entries`, none is added. */
  async add(entries: OutboxEntry[]): Promise<void> {
    try {
      await this.storage.setItems(
        entries.map((entry) => [getEntryKey(entry.id), serializeEntry(entry)]),
      );
    } catch (error) {
      // A batch is not atomic on iOS, and a restart would send the part that was written.
      await this.storage.removeItems(entries.map((entry) => getEntryKey(entry.id)));
      throw error;
    }
    // The JSON round trip drops undefined fields, exactly as a restart would.
    this.setEntries([...this.entries, ...JSON.parse(JSON.stringify(entries))]);
  }

  /** Kept in memory only: after a restart the entry is sent again, and gets the same refusal. */
  markRefused(id: string, refusal: ErrorBody): void {
    this.entries = this.entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry));
  }

  /** If storage rejects the removal, the entries stay, as they would after a restart. */
  async removeUnsent(ids: string[]): Promise<void> {
    await this.storage.removeItems(ids.map(getEntryKey));
    this.dropEntries(ids);
  }

  /** Never rejects: an entry that stays in storage is replayed, and gets its first outcome. */
  async removeAnswered(ids: string[]): Promise<void> {
    await this.storage.removeItems(ids.map(getEntryKey)).catch(() => undefined);
    this.dropEntries(ids);
  }

  private dropEntries(ids: string[]): void {
    const removedIds = new Set(ids);
    this.entries = this.entries.filter((entry) => !removedIds.has(entry.id));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((first, second) => first.editedAt - second.editedAt);
  }

  private async readEntry(key: string): Promise<OutboxEntry> {
    try {
      const entry: OutboxEntry = JSON.parse((await this.storage.getItem(key)) ?? '');
      if (storedEntrySchema.safeParse(entry).success) return entry;
    } catch {
      // Reported to the user through the entry below.
    }
    return createUnreadableEntry(key.slice(OUTBOX_KEY_PREFIX.length));
  }
}

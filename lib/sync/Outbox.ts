import type { ErrorBody } from '@/lib/api/errors';
import type { AccountStorage } from '@/lib/session/AccountStorage';

import type { Edit } from './edits';

export const OUTBOX_KEY_PREFIX = 'outbox/';
export const OUTBOX_FORMAT_VERSION = 1;

export type OutboxEntry = Edit & {
  formatVersion: number;
  /** The idempotency key. */
  id: string;
  /** Milliseconds on the server's clock. It increases strictly, and so orders the entries. */
  editedAt: number;
  /** Set once the server has refused the edit. The entry then waits for the user to see it. */
  refusal?: ErrorBody;
};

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

  /** Adds or replaces `entries`. If storage rejects them, the outbox is unchanged. */
  async put(entries: OutboxEntry[]): Promise<void> {
    const items = entries.map((entry): [string, string] => [
      OUTBOX_KEY_PREFIX + entry.id,
      JSON.stringify(entry),
    ]);
    await this.storage.setItems(items);
    const ids = new Set(entries.map((entry) => entry.id));
    // Parsing the stored JSON drops undefined fields, exactly as a restart would.
    const storedEntries = items.map(([, json]): OutboxEntry => JSON.parse(json));
    this.setEntries([...this.entries.filter((entry) => !ids.has(entry.id)), ...storedEntries]);
  }

  /** Kept in memory only: after a restart the entry is sent again, and gets the same refusal. */
  markRefused(id: string, refusal: ErrorBody): void {
    this.entries = this.entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry));
  }

  async remove(ids: string[]): Promise<void> {
    const removedIds = new Set(ids);
    this.entries = this.entries.filter((entry) => !removedIds.has(entry.id));
    await this.storage.removeItems(ids.map((id) => OUTBOX_KEY_PREFIX + id));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries.sort((first, second) => first.editedAt - second.editedAt);
  }

  private async readEntry(key: string): Promise<OutboxEntry> {
    try {
      const entry: OutboxEntry = JSON.parse((await this.storage.getItem(key)) ?? '');
      if (entry.formatVersion === OUTBOX_FORMAT_VERSION) return entry;
    } catch {
      // Reported to the user through the entry below.
    }
    return createUnreadableEntry(key.slice(OUTBOX_KEY_PREFIX.length));
  }
}

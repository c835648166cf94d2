import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Api } from '@/lib/api/createApi';
import { UserFacingError } from '@/lib/api/errors';
import type { AccountStorage } from '@/lib/session/AccountStorage';
import type { Clock } from '@/services/clock/Clock';

import type { Edit } from './edits';
import { listRows, type EntityName, type Row, type Table } from './entities';
import { Outbox, OUTBOX_FORMAT_VERSION, type OutboxEntry } from './Outbox';
import { applySyncReply, EMPTY_REPLICA, type Replica } from './replica';
import { ReplicaStorage } from './ReplicaStorage';
import { sendLeadingEntries } from './sendEntries';
import { TableViews } from './TableViews';

/** A scope that arrives whole can take this long on a slow connection. */
const PULL_TIMEOUT_MS = 60_000;

export interface SyncStatus {
  /** True while the latest attempt to sync has failed. */
  isOffline: boolean;
  syncedAt: number | null;
  /** The entries whose previews are shown, in order. */
  pendingEntries: readonly OutboxEntry[];
  refusedEntries: readonly OutboxEntry[];
}

interface SyncEngineOptions {
  api: Api;
  storage: AccountStorage;
  clock: Pick<Clock, 'getNow'>;
  queryClient: QueryClient;
  generateId(): string;
}

/** Edits that are shown and stored, but not sent until they are released or the app restarts. */
export interface HeldEdits {
  release(): void;
  cancel(): Promise<void>;
}

/** Keeps the replica and the outbox, and publishes the one over the other to React Query. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    isOffline: false,
    syncedAt: null,
    pendingEntries: [],
    refusedEntries: [],
  }));

  private replica: Replica = EMPTY_REPLICA;
  private readonly replicaStorage: ReplicaStorage;
  private readonly outbox: Outbox;
  private readonly heldIds = new Set<string>();
  /** Entries that the server has applied, and that the replica does not reflect yet. */
  private readonly appliedIds = new Set<string>();
  private readonly views: TableViews;
  private lastEditedAt = 0;
  private currentCycle: Promise<unknown> = Promise.resolve();
  private nextCycle: Promise<boolean> | null = null;

  private constructor(private readonly options: SyncEngineOptions) {
    this.replicaStorage = new ReplicaStorage(options.storage);
    this.outbox = new Outbox(options.storage);
    this.views = new TableViews(options.queryClient);
  }

  /** Loads the stored rows and edits. It does not use the network. */
  static async open(options: SyncEngineOptions): Promise<SyncEngine> {
    const engine = new SyncEngine(options);
    [engine.replica] = await Promise.all([engine.replicaStorage.load(), engine.outbox.load()]);
    engine.lastEditedAt = engine.outbox.entries.at(-1)?.editedAt ?? 0;
    engine.publishViews();
    return engine;
  }

  getTable<E extends EntityName>(entity: E): Table<E> {
    return this.views.getView(entity) as Table<E>;
  }

  getRows<E extends EntityName>(entity: E): readonly Row<E>[] {
    return listRows(this.getTable(entity));
  }

  /** Resolves once `edits` are on disk and shown. They are sent in the background. */
  async enqueue(...edits: Edit[]): Promise<void> {
    (await this.enqueueHeld(...edits)).release();
  }

  async enqueueHeld(...edits: Edit[]): Promise<HeldEdits> {
    // With nothing queued, a time that a wrong clock left in the future no longer orders anything.
    if (this.heldIds.size === 0 && this.outbox.entries.every((entry) => entry.refusal)) {
      this.lastEditedAt = 0;
    }
    const entries = edits.map((edit) => this.createEntry(edit));
    const ids = entries.map((entry) => entry.id);
    ids.forEach((id) => this.heldIds.add(id));
    await this.storeEntries(entries);
    this.publishViews();

    return {
      release: () => {
        ids.forEach((id) => this.heldIds.delete(id));
        void this.synchronize();
      },
      cancel: () => this.cancelEntries(ids.filter((id) => this.heldIds.has(id))),
    };
  }

  async dismissRefusals(): Promise<void> {
    await this.outbox.removeAnswered(this.status.getState().refusedEntries.map(({ id }) => id));
    this.publishViews();
  }

  /** Sends the outbox, then pulls, in a cycle that starts after this call. Resolves to its success. */
  synchronize(): Promise<boolean> {
    this.nextCycle ??= this.currentCycle.then(() => {
      this.nextCycle = null;
      const cycle = this.runCycle();
      // A subscriber that throws rejects this cycle, and must not stop the later ones.
      this.currentCycle = cycle.catch(() => undefined);
      return cycle;
    });
    return this.nextCycle;
  }

  private async runCycle(): Promise<boolean> {
    // A failing push must not keep other members' changes away, so the pull runs either way.
    const [push] = await Promise.allSettled([this.pushEntries()]);
    const [pull] = await Promise.allSettled([this.pullChanges()]);
    const isSynced = push.status === 'fulfilled' && pull.status === 'fulfilled';
    this.publishViews();
    this.status.setState({ isOffline: !isSynced });
    return isSynced;
  }

  private async pushEntries(): Promise<void> {
    for (;;) {
      const unsentEntries = this.outbox.entries.filter(
        ({ id, refusal }) => !refusal && !this.heldIds.has(id) && !this.appliedIds.has(id),
      );
      if (unsentEntries.length === 0) return;
      for (const { id, error } of await sendLeadingEntries(this.options.api, unsentEntries)) {
        if (error) this.outbox.markRefused(id, error);
        else this.appliedIds.add(id);
      }
    }
  }

  private async pullChanges(): Promise<void> {
    const { api, clock } = this.options;
    const reply = await api.request('get', '/sync', {
      query: { since: this.replica.cursor },
      timeoutMs: PULL_TIMEOUT_MS,
    });
    this.replica = applySyncReply(this.replica, reply, clock.getNow().getTime());
    this.publishViews();

    await this.replicaStorage.save(this.replica);
    await this.outbox.removeAnswered([...this.appliedIds]);
    this.appliedIds.clear();
  }

  private createEntry(edit: Edit): OutboxEntry {
    const { clock, generateId } = this.options;
    const { clockOffset, syncedAt } = this.replica;
    const serverTime = clock.getNow().getTime() + clockOffset;
    this.lastEditedAt = Math.max(serverTime, this.lastEditedAt + 1, (syncedAt ?? 0) + 1);
    return {
      ...edit,
      formatVersion: OUTBOX_FORMAT_VERSION,
      id: generateId(),
      editedAt: this.lastEditedAt,
    };
  }

  private async storeEntries(entries: OutboxEntry[]): Promise<void> {
    try {
      await this.outbox.add(entries).catch(async () => {
        // Cached rows can be fetched again, so they make room for edits, which cannot.
        await this.replicaStorage.clear();
        await this.outbox.add(entries);
      });
    } catch (cause) {
      entries.forEach(({ id }) => this.heldIds.delete(id));
      throw new UserFacingError(
        `Storage rejected ${entries.length} outbox entries.`,
        'That wasn’t saved, because this phone is out of space. Free some up and try again.',
        { cause },
      );
    }
  }

  /** If storage rejects the removal, the entries stay shown and are sent by the next cycle. */
  private async cancelEntries(ids: string[]): Promise<void> {
    try {
      await this.outbox.removeUnsent(ids);
    } finally {
      ids.forEach((id) => this.heldIds.delete(id));
    }
    this.publishViews();
  }

  private publishViews(): void {
    const pendingEntries = this.outbox.entries.filter((entry) => !entry.refusal);
    const refusedEntries = this.outbox.entries.filter((entry) => entry.refusal);
    const { tables, syncedAt } = this.replica;
    this.views.publish(tables, pendingEntries);
    this.status.setState({ syncedAt, pendingEntries, refusedEntries });
  }
}

import type { Schemas } from '@/lib/api/types';
import { AccountStorage } from '@/lib/session/AccountStorage';
import { createMemoryStorage, type MemoryStorage } from '@/test-support/createMemoryStorage';
import { NOW, USER_ID } from '@/test-support/factories';

import { applySyncReply, EMPTY_REPLICA, type Replica } from './replica';
import { ReplicaStorage } from './ReplicaStorage';
import { buildItem, buildLargestEvents, buildReply } from './testSupport/factories';

const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

function addRows(replica: Replica, cursor: string, rows: Schemas['SyncRows']): Replica {
  return applySyncReply(replica, buildReply({ cursor, rows }), NOW.getTime());
}

function buildItems(text: string) {
  return ['a', 'b', 'c'].map((id) => buildItem({ id, text }));
}

const oldReplica = addRows(EMPTY_REPLICA, 'old', { checklistItem: buildItems('Old') });
const newReplica = addRows(oldReplica, 'new', { checklistItem: buildItems('New') });

let storage: MemoryStorage;
let replicaStorage: ReplicaStorage;

function openReplicaStorage(): ReplicaStorage {
  return new ReplicaStorage(new AccountStorage(storage, USER_ID));
}

function findKey(part: string): string {
  return [...storage.values.keys()].find((key) => key.includes(part))!;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  replicaStorage = openReplicaStorage();
  await replicaStorage.save(oldReplica);
});

it('loads what it saved', async () => {
  await replicaStorage.save(newReplica);

  expect(await openReplicaStorage().load()).toEqual(newReplica);
});

it('deletes the chunks that a save replaced', async () => {
  const keyCount = storage.values.size;

  await replicaStorage.save(newReplica);

  expect(storage.values.size).toBe(keyCount);
});

it('writes one chunk and the manifest, and no events, when one item is ticked', async () => {
  await replicaStorage.save(addRows(oldReplica, 'events', { event: buildLargestEvents(100) }));
  const reopenedStorage = openReplicaStorage();
  const replica = await reopenedStorage.load();
  const multiSet = jest.spyOn(storage, 'multiSet');

  await reopenedStorage.save(
    addRows(replica, 'ticked', { checklistItem: [buildItem({ id: 'a', done: true })] }),
  );

  expect(multiSet.mock.calls.flatMap(([items]) => items.map(([key]) => key))).toEqual([
    expect.stringContaining('replica/checklistItem/a/'),
    expect.stringContaining('replica/manifest'),
  ]);
});

it.each([10_000, 20_000])('reads back %d events with a limit of 2 MB a value', async (count) => {
  storage.limits.readableValueBytes = ANDROID_VALUE_BYTES;

  await replicaStorage.save(addRows(oldReplica, 'events', { event: buildLargestEvents(count) }));

  expect((await openReplicaStorage().load()).tables.event?.size).toBe(count);
});

describe('an interrupted save', () => {
  // The save writes three chunks, then the manifest, then removes three chunks.
  it.each([
    ...[0, 1, 2, 3].map((writeCount) => ({ writeCount, expected: oldReplica })),
    ...[4, 5, 6].map((writeCount) => ({ writeCount, expected: newReplica })),
  ])('leaves one whole replica after $writeCount writes', async ({ writeCount, expected }) => {
    storage.limits.remainingWriteCount = writeCount;

    await replicaStorage.save(newReplica);

    expect(await openReplicaStorage().load()).toEqual(expected);
  });

  it('has its chunks deleted after the next load', async () => {
    const keys = [...storage.values.keys()];
    storage.limits.remainingWriteCount = 2;
    await replicaStorage.save(newReplica);
    storage.limits.remainingWriteCount = Infinity;

    const reopenedStorage = openReplicaStorage();
    await reopenedStorage.save(await reopenedStorage.load());

    expect([...storage.values.keys()]).toEqual(keys);
  });
});

describe('a full disk', () => {
  it('stores the new replica when there is room for one only', async () => {
    storage.limits.totalBytes = storage.getTotalBytes();

    await replicaStorage.save(newReplica);

    expect(await openReplicaStorage().load()).toEqual(newReplica);
  });

  it('keeps nothing of a replica that does not fit', async () => {
    storage.limits.totalBytes = storage.getTotalBytes() - 1;

    await replicaStorage.save(newReplica);

    expect(storage.values.size).toBe(0);
  });

  it('stores every row again once there is room', async () => {
    storage.limits.totalBytes = 0;
    await replicaStorage.save(newReplica);
    storage.limits.totalBytes = Infinity;

    await replicaStorage.save(newReplica);

    expect(await openReplicaStorage().load()).toEqual(newReplica);
  });
});

describe('damaged storage', () => {
  it.each([
    ['manifest', '{"formatVersion":1,"gener'],
    ['manifest', '{"formatVersion":1,"generation":1,"chunkKeys":{}}'],
    ['manifest', 'null'],
    ['checklistItem', '[{"id":"a"'],
    ['checklistItem', 'null'],
  ])('gives an empty replica when the %s key holds %s', async (keyPart, value) => {
    storage.values.set(findKey(keyPart), value);

    expect(await openReplicaStorage().load()).toBe(EMPTY_REPLICA);
  });

  it('gives an empty replica when a chunk is missing', async () => {
    storage.values.delete(findKey('checklistItem'));

    expect(await openReplicaStorage().load()).toBe(EMPTY_REPLICA);
  });

  it('is replaced whole by the next save', async () => {
    storage.values.set(findKey('manifest'), 'null');
    const reopenedStorage = openReplicaStorage();

    await reopenedStorage.save(await reopenedStorage.load());

    expect([...storage.values.keys()]).toEqual([findKey('manifest')]);
  });

  it('keeps the stored replica when a read fails once', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await openReplicaStorage().load();

    expect(await openReplicaStorage().load()).toEqual(oldReplica);
  });

  it('loads the replica when the keys cannot be listed', async () => {
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

    expect(await openReplicaStorage().load()).toEqual(oldReplica);
  });
});

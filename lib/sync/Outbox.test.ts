import { AccountStorage } from '@/lib/session/AccountStorage';
import { createMemoryStorage, type MemoryStorage } from '@/test-support/createMemoryStorage';
import { USER_ID } from '@/test-support/factories';

import { addPreviews, buildDelete, previewRemove } from './edits';
import { Outbox } from './Outbox';
import { buildEntry, deriveId } from './testSupport/factories';

let storage: MemoryStorage;
let outbox: Outbox;

async function loadOutbox(): Promise<Outbox> {
  const loadedOutbox = new Outbox(new AccountStorage(storage, USER_ID));
  await loadedOutbox.load();
  return loadedOutbox;
}

beforeEach(async () => {
  storage = createMemoryStorage();
  outbox = await loadOutbox();
});

it('loads entries in the order of editedAt', async () => {
  await outbox.add([buildEntry('a', 2), buildEntry('b', 1)]);

  expect((await loadOutbox()).entries).toEqual([buildEntry('b', 1), buildEntry('a', 2)]);
});

it('stores none of a batch that fits only in part', async () => {
  storage.limits.totalBytes = JSON.stringify(buildEntry('a')).length;

  await expect(outbox.add([buildEntry('a'), buildEntry('b')])).rejects.toThrow();

  expect((await loadOutbox()).entries).toEqual([]);
});

it('reads back an edit whose previews exceed 2 MB', async () => {
  storage.limits.readableValueBytes = 2 * 1024 * 1024;
  const edit = buildDelete('calendarSource', 'source');
  const previews = Array(30_000).fill(previewRemove('event', deriveId('event')));

  await outbox.add([buildEntry('a', 1, addPreviews(edit, previews))]);

  expect((await loadOutbox()).entries).toEqual([buildEntry('a', 1, { ...edit, previews: [] })]);
});

it.each([
  ['is truncated', JSON.stringify(buildEntry('a')).slice(0, 50)],
  ['is null', 'null'],
  ['lacks its previews', JSON.stringify({ ...buildEntry('a'), previews: undefined })],
  ['lacks its request', JSON.stringify({ ...buildEntry('a'), kind: 'command' })],
  ['has a later format', JSON.stringify({ ...buildEntry('a'), formatVersion: 999 })],
])('reports an entry that %s, and keeps the others', async (_, value) => {
  await outbox.add([buildEntry('a'), buildEntry('b')]);
  storage.values.set(`account/${USER_ID}/outbox/a`, value);

  expect((await loadOutbox()).entries).toMatchObject([
    { id: 'a', refusal: { code: 'unreadable_edit' } },
    buildEntry('b'),
  ]);
});

it('reports an entry that storage cannot read', async () => {
  await outbox.add([buildEntry('a')]);
  storage.limits.readableValueBytes = 0;

  expect((await loadOutbox()).entries).toMatchObject([{ refusal: { code: 'unreadable_edit' } }]);
});

it('loads an entry whose read failed at an earlier launch', async () => {
  await outbox.add([buildEntry('a')]);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await loadOutbox();

  expect((await loadOutbox()).entries).toEqual([buildEntry('a')]);
});

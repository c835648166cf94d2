import { ApiError } from '@/lib/api/errors';
import { NOW } from '@/test-support/factories';

import { buildCommand, buildDelete } from './edits';
import { createTestPhone, type TestPhone } from './testSupport/createTestPhone';
import { buildItem, buildRename, buildReply, REFUSAL } from './testSupport/factories';

const HOUR_MS = 3_600_000;
const COMMAND = buildCommand('post', '/circles', {
  body: { id: 'circle', memberId: 'member', name: 'Home', isHousehold: false },
});

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function sendEdits(...edits: Parameters<TestPhone['sync']['enqueue']>): Promise<void> {
  await phone.sync.enqueue(...edits);
  await phone.sync.synchronize();
}

function listSentValues() {
  return phone.server.mutations.map((mutation) => mutation.values);
}

describe('sending', () => {
  it('shows an offline edit after a restart', async () => {
    phone.server.isReachable = false;
    await sendEdits(buildRename('Hats'));

    await phone.restart();

    expect(phone.getItemText()).toBe('Hats');
  });

  it('sends mutations and commands in order, then pulls', async () => {
    await sendEdits(buildRename('A'), buildRename('B'), COMMAND, buildRename('C'));

    const urls = phone.server.requests.map((request) => request.url);
    expect(urls.slice(0, 4)).toEqual(['/mutations', '/circles', '/mutations', '/sync']);
  });

  it('sends at most 200 mutations in a request', async () => {
    await sendEdits(...Array(201).fill(buildRename('Hats')));

    expect(phone.server.requests.slice(0, 2)).toMatchObject([
      { body: { mutations: { length: 200 } } },
      { body: { mutations: { length: 1 } } },
    ]);
  });

  it('repeats a command with the same idempotency key after a restart', async () => {
    phone.server.failRequests('/circles');
    await sendEdits(COMMAND);
    const [entry] = phone.getStatus().pendingEntries;

    await phone.restart();
    await phone.sync.synchronize();

    const attempts = phone.server.requests.filter((request) => request.url === '/circles');
    expect(attempts.at(-1)?.idempotencyKey).toBe(entry!.id);
  });

  it.each([401, 429, 500, 503])('keeps an edit queued after status %d', async (status) => {
    phone.server.failRequests('/mutations', new ApiError(status, REFUSAL));

    await sendEdits(buildRename('Hats'));

    expect(phone.getStatus()).toMatchObject({ isOffline: true, pendingEntries: { length: 1 } });
  });

  it('pulls although the push fails', async () => {
    phone.server.failRequests('/circles');
    phone.server.reply = buildReply({ rows: { checklistItem: [buildItem({ text: 'Theirs' })] } });

    await sendEdits(COMMAND);

    expect(phone.getItemText()).toBe('Theirs');
  });

  it('shows an applied edit until a pull succeeds', async () => {
    phone.server.failRequests('/sync');

    await sendEdits(buildRename('Hats'));

    expect(phone.getItemText()).toBe('Hats');
  });

  it('shows the server’s row once a pull reflects the edit', async () => {
    phone.server.reply = buildReply({ rows: { checklistItem: [buildItem({ text: 'Theirs' })] } });

    await sendEdits(buildRename('Hats'));

    expect(phone.getItemText()).toBe('Theirs');
  });

  it('merges the calls that wait for a cycle into one', async () => {
    await Promise.all([1, 2, 3].map(() => phone.sync.synchronize()));

    expect(phone.server.requests).toHaveLength(1);
  });

  it('syncs again after a status subscriber has thrown', async () => {
    const unsubscribe = phone.sync.status.subscribe(() => {
      throw new Error('Subscriber failed.');
    });
    await expect(phone.sync.synchronize()).rejects.toThrow('Subscriber failed.');
    unsubscribe();

    expect(await phone.sync.synchronize()).toBe(true);
  });
});

describe('refusals', () => {
  it('rolls a refused edit back, and keeps its reason and values', async () => {
    phone.server.findRefusal = () => REFUSAL;

    await sendEdits(buildRename('Hats'));

    expect(phone.getItemText()).toBe('Towels');
    expect(phone.getStatus().refusedEntries).toMatchObject([
      { refusal: REFUSAL, values: { text: 'Hats' } },
    ]);
  });

  it('sends the edits after a refused command', async () => {
    phone.server.failRequests('/circles', new ApiError(409, REFUSAL));

    await sendEdits(COMMAND, buildRename('Hats'));

    expect(listSentValues()).toEqual([{ text: 'Hats' }]);
  });

  it('isolates the mutation for which a whole request is refused', async () => {
    phone.server.interceptRequest = (request) => {
      if (JSON.stringify(request).includes('Invalid')) throw new ApiError(422, REFUSAL);
    };

    await sendEdits(...['A', 'Invalid', 'B', 'C'].map(buildRename));

    expect(listSentValues()).toEqual([{ text: 'A' }, { text: 'B' }, { text: 'C' }]);
  });

  it('reports an undismissed refusal again after a restart', async () => {
    phone.server.findRefusal = () => REFUSAL;
    await sendEdits(buildRename('Hats'));

    await phone.restart();
    await phone.sync.synchronize();

    expect(phone.getStatus().refusedEntries).toHaveLength(1);
  });

  it('forgets a dismissed refusal', async () => {
    phone.server.findRefusal = () => REFUSAL;
    await sendEdits(buildRename('Hats'));

    await phone.sync.dismissRefusals();
    await phone.restart();

    expect(phone.getStatus()).toMatchObject({ pendingEntries: [], refusedEntries: [] });
  });
});

describe('held edits', () => {
  const DELETE = buildDelete('checklistItem', 'item');

  it('shows a held edit without sending it', async () => {
    await phone.sync.enqueueHeld(DELETE);

    await phone.sync.synchronize();

    expect([phone.getItemText(), phone.server.mutations]).toEqual([undefined, []]);
  });

  it('sends a held edit after a restart', async () => {
    await phone.sync.enqueueHeld(DELETE);

    await phone.restart();
    await phone.sync.synchronize();

    expect(phone.server.mutations).toMatchObject([{ action: 'delete' }]);
  });

  it('never sends a cancelled edit', async () => {
    await (await phone.sync.enqueueHeld(DELETE)).cancel();

    await phone.restart();
    await phone.sync.synchronize();

    expect([phone.getItemText(), phone.server.mutations]).toEqual(['Towels', []]);
  });

  it('does not show the row again when the cancellation cannot be stored', async () => {
    const heldEdits = await phone.sync.enqueueHeld(DELETE);
    phone.storage.limits.remainingWriteCount = 0;

    await expect(heldEdits.cancel()).rejects.toThrow();

    expect(phone.getItemText()).toBeUndefined();
  });
});

describe('editedAt', () => {
  function listEditTimes(): number[] {
    return phone.server.mutations.map((mutation) => Date.parse(mutation.editedAt));
  }

  it('is corrected by the server’s clock offset, also after a restart', async () => {
    phone.clock.time += 5 * HOUR_MS;
    await phone.sync.synchronize();
    await phone.restart();
    phone.clock.time += 1000;

    await sendEdits(buildRename('Hats'));

    expect(listEditTimes()).toEqual([NOW.getTime() + 1000]);
  });

  it('follows the last sync when the clock is set back', async () => {
    phone.clock.time -= HOUR_MS;

    await sendEdits(buildRename('Hats'));

    expect(listEditTimes()).toEqual([NOW.getTime() + 1]);
  });

  it('follows a queued edit when the clock is set back across a restart', async () => {
    phone.clock.time += HOUR_MS;
    await phone.sync.enqueueHeld(buildRename('First'));
    phone.clock.time -= HOUR_MS;
    await phone.restart();

    await sendEdits(buildRename('Second'));

    expect(listEditTimes()).toEqual([NOW.getTime() + HOUR_MS, NOW.getTime() + HOUR_MS + 1]);
  });

  it.each([
    ['applied', null],
    ['refused', REFUSAL],
  ])('leaves the future once the edit from a wrong clock is %s', async (_, refusal) => {
    phone.server.findRefusal = () => refusal;
    phone.clock.time += HOUR_MS;
    await sendEdits(buildRename('First'));

    await sendEdits(buildRename('Second'));

    expect(listEditTimes()[1]).toBe(NOW.getTime() + 1);
  });
});

describe('failing storage', () => {
  it('gives up cached rows to store an edit', async () => {
    phone.server.isReachable = false;
    phone.storage.limits.totalBytes = phone.storage.getTotalBytes();
    await sendEdits(buildRename('Hats'));

    await phone.restart();

    expect(phone.getStatus().pendingEntries).toMatchObject([{ values: { text: 'Hats' } }]);
  });

  it('rejects an edit that cannot be stored, and does not show it', async () => {
    phone.storage.limits.totalBytes = 0;

    await expect(phone.sync.enqueue(buildRename('Hats'))).rejects.toMatchObject({
      userMessage: expect.stringContaining('out of space'),
    });

    expect(phone.getItemText()).toBe('Towels');
  });

  it('sends queued edits when the stored replica is corrupt', async () => {
    await phone.sync.enqueueHeld(buildRename('Hats'));
    for (const key of phone.storage.values.keys()) {
      if (key.includes('/replica/')) phone.storage.values.set(key, '\0');
    }

    await phone.restart();
    await phone.sync.synchronize();

    expect(listSentValues()).toEqual([{ text: 'Hats' }]);
  });

  it('finishes a sync when storage rejects every write', async () => {
    const heldEdits = await phone.sync.enqueueHeld(buildRename('Hats'));
    phone.storage.limits.remainingWriteCount = 0;

    heldEdits.release();
    await phone.sync.synchronize();

    expect(phone.getStatus()).toMatchObject({ isOffline: false, pendingEntries: [] });
  });

  it('dismisses a refusal when storage rejects every write', async () => {
    phone.server.findRefusal = () => REFUSAL;
    await sendEdits(buildRename('Hats'));
    phone.storage.limits.remainingWriteCount = 0;

    await phone.sync.dismissRefusals();

    expect(phone.getStatus().refusedEntries).toEqual([]);
  });

  // The sync writes a chunk and the manifest, then removes the old chunk and the entry.
  it.each([0, 1, 2, 3, 4])('shows an edit whose sync stopped after %d writes', async (count) => {
    phone.server.reply = buildReply({ rows: { checklistItem: [buildItem({ text: 'Hats' })] } });
    const heldEdits = await phone.sync.enqueueHeld(buildRename('Hats'));
    phone.storage.limits.remainingWriteCount = count;
    heldEdits.release();
    await phone.sync.synchronize();

    await phone.restart();

    expect(phone.getItemText()).toBe('Hats');
  });
});

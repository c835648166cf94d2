// A fixture is what a release left on phones. Never edit one: add a fixture for each new format.
import { createTestPhone, type TestPhone } from './testSupport/createTestPhone';
import storedFormat1 from './testSupport/storedFormat1.json';

describe('format 1', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createTestPhone();
    phone.storage.values.clear();
    for (const [key, value] of Object.entries(storedFormat1)) {
      phone.storage.values.set(key, JSON.stringify(value));
    }
    await phone.restart();
  });

  it('shows the stored rows with the queued edits applied', () => {
    expect(phone.sync.getRows('checklistItem')).toMatchObject([{ text: 'Towels', done: true }]);
  });

  it('sends the queued edits, and continues from the stored cursor', async () => {
    await phone.sync.synchronize();

    const mutation = {
      id: 'e1000000-0000-4000-8000-000000000000',
      entity: 'checklistItem',
      action: 'update',
      rowId: 'a1000000-0000-4000-8000-000000000000',
      values: { done: true },
      editedAt: '2027-03-09T14:40:30.000Z',
    };
    expect(phone.server.requests).toEqual([
      { method: 'post', url: '/mutations', body: { mutations: [mutation] } },
      {
        method: 'patch',
        url: '/legs/f0000000-0000-4000-8000-000000000000',
        body: { action: 'decline' },
        idempotencyKey: 'e2000000-0000-4000-8000-000000000000',
      },
      { method: 'get', url: '/sync', query: { since: '0AAAAAAAQACAAAAAAAAAAAAAAAAAAAAHEjRWeA==' } },
    ]);
  });
});

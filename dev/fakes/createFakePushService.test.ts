import type { LocalNudge } from '@/services/push/PushService';

import { createFakePushService } from './createFakePushService';
import { createMemoryStateStorage } from './createMemoryStateStorage';

const nudge: LocalNudge = {
  id: 'task-1',
  fireAt: '2027-03-09T12:00:00.000Z',
  title: 'Trip form',
  body: 'Good moment for the trip form?',
  category: 'done_or_snooze',
  data: {},
};

async function createScheduledFixture() {
  let now = new Date('2027-03-09T11:00:00.000Z');
  const listeners: (() => void)[] = [];
  const clock = {
    getNow: () => now,
    subscribe(listener: () => void) {
      listeners.push(listener);
      return () => {};
    },
  };
  function setTime(instant: string) {
    now = new Date(instant);
    listeners.forEach((listener) => listener());
  }
  const storage = createMemoryStateStorage();
  const service = createFakePushService(clock, storage);
  await service.register();
  await service.schedule(nudge);
  return { service, clock, storage, setTime };
}

it('delivers nothing before fireAt', async () => {
  const { service, setTime } = await createScheduledFixture();
  setTime('2027-03-09T11:59:59.000Z');
  expect(service.store.getState()).toMatchObject({ scheduled: [nudge], delivered: [] });
});

it('delivers a nudge once, at fireAt', async () => {
  const { service, setTime } = await createScheduledFixture();
  setTime('2027-03-09T13:00:00.000Z');
  setTime('2027-03-09T14:00:00.000Z');
  expect(service.store.getState()).toMatchObject({
    scheduled: [],
    delivered: [{ id: nudge.id, deliveredAt: nudge.fireAt }],
  });
});

it('delivers nothing without permission', async () => {
  const { service, setTime } = await createScheduledFixture();
  service.store.setState({ permission: 'denied' });
  setTime(nudge.fireAt);
  expect(service.store.getState().delivered).toEqual([]);
});

it('does not deliver a cancelled nudge', async () => {
  const { service, setTime } = await createScheduledFixture();
  await service.cancel(nudge.id);
  setTime(nudge.fireAt);
  expect(service.store.getState().delivered).toEqual([]);
});

it('replaces a pending nudge with the same id', async () => {
  const { service } = await createScheduledFixture();
  await service.schedule({ ...nudge, title: 'Renamed' });
  expect(await service.listScheduled()).toEqual([{ ...nudge, title: 'Renamed' }]);
});

it('restores pending nudges from storage', async () => {
  const { clock, storage } = await createScheduledFixture();
  expect(await createFakePushService(clock, storage).listScheduled()).toEqual([nudge]);
});

it('reports an earlier response to the first subscriber only', async () => {
  const { service, setTime } = await createScheduledFixture();
  const listener = jest.fn();
  setTime(nudge.fireAt);
  service.respond(nudge.id, 'done');
  service.subscribeToResponses(listener)();
  service.subscribeToResponses(listener);
  expect(listener.mock.calls).toEqual([[{ action: 'done', nudge }]]);
});

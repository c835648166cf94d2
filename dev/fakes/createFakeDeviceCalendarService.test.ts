import { createFakeDeviceCalendarService } from './createFakeDeviceCalendarService';
import { createMemoryStateStorage } from './createMemoryStateStorage';

const TODAY_AND_TOMORROW = { start: new Date(2027, 2, 13), end: new Date(2027, 2, 15) };

async function createGrantedFixture() {
  const clock = { getNow: jest.fn(() => new Date(2027, 2, 13, 8)), subscribe: jest.fn() };
  const service = createFakeDeviceCalendarService(clock, createMemoryStateStorage());
  await service.requestPermission();
  return { service, clock };
}

it("dates the samples from the clock's day, in local time across DST", async () => {
  const { service } = await createGrantedFixture();
  expect(await service.listOccurrences('work', TODAY_AND_TOMORROW)).toMatchObject([
    { title: 'Design review', start: new Date(2027, 2, 13, 11).toISOString() },
    { title: 'Team planning', start: new Date(2027, 2, 14, 9).toISOString() },
  ]);
});

it('does not move the samples when the clock advances', async () => {
  const { service, clock } = await createGrantedFixture();
  const occurrences = await service.listOccurrences('work', TODAY_AND_TOMORROW);
  clock.getNow.mockReturnValue(new Date(2027, 2, 14, 8));
  expect(await service.listOccurrences('work', TODAY_AND_TOMORROW)).toEqual(occurrences);
});

it('rejects after the permission is revoked', async () => {
  const { service } = await createGrantedFixture();
  service.store.setState({ permission: 'denied' });
  await expect(service.listCalendars()).rejects.toMatchObject({ code: 'permission_revoked' });
});

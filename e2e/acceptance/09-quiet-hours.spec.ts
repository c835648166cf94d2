import { expect, test } from '../support/fixtures';

test('a task due at 22:00 gives exactly one notification, at 07:00', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize');
  await expect(phone.getText('Quiet hours 9 PM – 7 AM')).toBeVisible();
  await phone.getButton('Turn on').click();
  await phone.getButton('Add something').click();
  await phone.getField('New task').fill('Sign the trip form at 10pm');
  await phone.getButton('Add task').click();
  await expect.poll(() => phone.listScheduledNudges()).toHaveLength(4);

  for (const time of ['09T22:01', '10T02:01', '10T06:58']) {
    await world.setClock(`2027-03-${time}:00-05:00`);
    expect(await phone.listDeliveredNudges()).toEqual([]);
  }
  await world.setClock('2027-03-10T07:00:00-05:00');
  await phone.launch('/organize');
  await world.setClock('2027-03-10T20:00:00-05:00');

  expect(await phone.listDeliveredNudges()).toMatchObject([
    { title: 'Sign the trip form', deliveredAt: '2027-03-10T12:00:00.000Z' },
  ]);
});

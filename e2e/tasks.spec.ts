import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

async function addTask(phone: Phone, text: string): Promise<void> {
  await phone.getButton('Add something').click();
  await phone.getField('New task').fill(text);
  await phone.getButton('Add task').click();
  await expect(phone.getSheet('What’s on your mind?')).toBeHidden();
}

async function listNudgeTimes(phone: Phone, title: string): Promise<string[]> {
  const nudges = await phone.listScheduledNudges();
  return nudges.filter((nudge) => nudge.title === title).map((nudge) => nudge.fireAt);
}

test('quick add shares a task with its assignee, and a completion cancels their nudges', async ({
  world,
}) => {
  const dana = await world.openPhone('Dana', '/organize');
  const sam = await world.openPhone('Sam');
  await sam.grantNotifications();

  await dana.getButton('Add something').click();
  await dana.getField('New task').fill('recycling every Wednesday 6pm Sam');
  await expect(dana.getButton(/^Remove /)).toContainText(['Tomorrow 6:00 PM', 'Every week', 'Sam']);
  await dana.getButton('Add task').click();
  await expect.poll(() => listNudgeTimes(sam, 'Recycling')).toContain('2027-03-10T23:00:00.000Z');

  await dana.getControl('checkbox', 'Recycling').click();
  await expect
    .poll(async () => (await listNudgeTimes(sam, 'Recycling'))[0])
    .toBe('2027-03-17T22:00:00.000Z');

  await dana.getButton('Undo').click();
  await expect.poll(() => listNudgeTimes(sam, 'Recycling')).toContain('2027-03-10T23:00:00.000Z');
});

test('a task added offline nudges once, and its series continues after reconnecting', async ({
  world,
}) => {
  const phone = await world.openPhone('Kim', '/organize');
  await phone.grantNotifications();
  await phone.setConnected(false);

  await addTask(phone, 'Call the vet at noon');
  await expect
    .poll(() => listNudgeTimes(phone, 'Call the vet'))
    .toEqual(['2027-03-09T17:00:00.000Z']);
  await world.setClock('2027-03-09T13:00:00-05:00');
  await phone.setConnected(true);

  await expect.poll(() => listNudgeTimes(phone, 'Call the vet')).toHaveLength(4);
  expect(await phone.listDeliveredNudges()).toMatchObject([
    { title: 'Call the vet', isDismissed: false },
  ]);
});

test('a notification’s Done button completes its task after a cold start', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize');
  await phone.grantNotifications();
  await addTask(phone, 'Call the vet at noon');
  await expect.poll(() => phone.listScheduledNudges()).toHaveLength(5);
  await world.setClock('2027-03-09T12:05:00-05:00');
  await phone.page.evaluate(() => {
    const { store } = window.porchlightDev.services.push;
    const [nudge] = store.getState().delivered;
    store.setState({ unreadResponse: nudge && { action: 'done', nudge } });
  });

  await phone.launch('/');

  await expect(phone.getControl('heading', 'Call the vet')).toBeVisible();
  await expect(phone.getText('Done today.')).toBeVisible();
  await expect.poll(() => phone.listScheduledNudges()).toEqual([]);
});

test('a snooze and new quiet hours move the nudges', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/organize');
  await phone.grantNotifications();
  await addTask(phone, 'Call the vet at noon');
  const getFirstNudgeTime = async () => (await listNudgeTimes(phone, 'Call the vet'))[0];

  await phone.getButton(/^Call the vet/).click();
  await phone.getButton('Snooze').click();
  await phone.getButton(/^This evening/).click();
  await expect.poll(getFirstNudgeTime).toBe('2027-03-09T23:00:00.000Z');

  await phone.getButton('Back').click();
  await phone.getButton('Quiet hours').click();
  await phone.pickDateOrTime('From', '17:30');
  await phone.getButton('Save').click();
  await expect(phone.getText('Quiet hours 5:30 PM – 7 AM')).toBeVisible();
  await expect.poll(getFirstNudgeTime).toBe('2027-03-10T12:00:00.000Z');
});

test('the form shows each invalid value beside its field, and saves once they are fixed', async ({
  world,
}) => {
  const phone = await world.openPhone('Kim', '/tasks/new');
  await phone.pickDateOrTime('Due date', '2027-03-08');
  await phone.getControl('radio', 'Custom').click();
  await phone.getField('Days between repeats').fill('366');

  await phone.getButton('Add task').click();
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Give this task a name.',
    'Choose a time that’s still ahead.',
    'Enter a whole number of days from 1 to 365.',
  ]);

  await phone.getField('What needs doing').fill('  Descale the kettle ');
  await phone.pickDateOrTime('Due date', '2027-03-12');
  await phone.getField('Days between repeats').fill('90');
  await phone.getButton('Add task').click();
  const kim = await world.getAccount('Kim');
  await expect
    .poll(() => kim.listRows('task'))
    .toMatchObject([{ title: 'Descale the kettle', intervalDays: 90 }]);
});

test('a task is edited, skipped and deleted offline', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/organize');
  const sam = await world.getAccount('Sam');
  const findTask = async (title: string) =>
    (await sam.listRows('task')).find((task) => task.title === title);
  await phone.setConnected(false);

  await phone.getButton(/^Bins out/).click();
  await phone.getButton('Skip this time').click();
  await phone.getButton('Edit task').click();
  await phone.getField('What needs doing').fill('Bins and glass');
  await phone.getButton('Save').click();
  await phone.getButton('Back').click();
  await phone.getButton(/^Call the pediatrician/).click();
  await phone.getButton('Delete task').click();
  await expect(phone.getText('Call the pediatrician: deleted.')).toBeVisible();
  await phone.setConnected(true);

  await expect
    .poll(() => findTask('Bins and glass'))
    .toMatchObject({ dueAt: '2027-03-18T23:00:00Z' });
  await expect.poll(() => findTask('Call the pediatrician')).toBeUndefined();
});

test('an overdue task waits on Today until it is done', async ({ world }) => {
  const phone = await world.openPhone('Dana');
  await expect(phone.getButton(/Sign trip form Since yesterday/)).toBeVisible();

  await phone.getButton('Done: Sign trip form').click();

  await expect(phone.getButton('Done: Sign trip form')).toBeHidden();
  await expect(phone.getText('Sign trip form: done.')).toBeVisible();
});

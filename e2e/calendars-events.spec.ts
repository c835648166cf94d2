import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';

async function listStarts(account: ApiAccount, title: string) {
  const events = (await account.listRows('event')).filter((event) => event.title === title);
  return events.map(({ startAt }) => startAt).sort();
}

test('a weekly event made offline reaches the partner at the same time across DST', async ({
  world,
}) => {
  const phone = await world.openPhone('Dana', '/events/new?date=2027-03-10');
  await phone.setConnected(false);

  await phone.getField('Title').fill('Judo');
  await phone.pickDateOrTime('Start time', '18:00');
  await phone.getControl('radio', 'Every week').click();
  await phone.pickDateOrTime('Until', '2027-03-17');
  await phone.getControl('radio', 'Soccer families').click();
  await phone.getButton('Add event').click();
  await expect(phone.getButton(/^6:00 PM Judo Soccer families/)).toBeVisible();
  await phone.setConnected(true);

  const sam = await world.getAccount('Sam');
  await expect
    .poll(() => listStarts(sam, 'Judo'))
    .toEqual(['2027-03-10T23:00:00Z', '2027-03-17T22:00:00Z']);
});

test('a refused form keeps what was typed and shows each reason', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/events/new?date=2027-03-12');

  await phone.getField('Place').fill('Town hall');
  await phone.pickDateOrTime('End time', '08:00');
  await phone.getButton('Add event').click();

  await expect(phone.getText('Give this event a title.')).toBeVisible();
  await expect(phone.getText('The end can’t be before the start.')).toBeVisible();
  await expect(phone.getField('Place')).toHaveValue('Town hall');
});

test('a member moves every remaining date of a series', async ({ world }) => {
  const phone = await world.openPhone('Sam');

  await phone.getButton(/Piano Home/).click();
  await phone.getButton(/^Edit/).click();
  await phone.pickDateOrTime('Start time', '19:00');
  await phone.getButton('Save').click();
  await phone.getButton(/^This and later dates/).click();

  const dana = await world.getAccount('Dana');
  await expect
    .poll(async () => (await listStarts(dana, 'Piano')).at(-1))
    .toBe('2027-04-27T23:00:00Z');
});

test('deleting one date returns to Today and can be undone', async ({ world }) => {
  const phone = await world.openPhone('Dana');

  await phone.getButton(/Piano Home/).click();
  await phone.getButton(/^Edit/).click();
  await phone.getButton('Delete event').click();
  await phone.getButton('Only this date').click();
  await expect(phone.getText('Early release')).toBeVisible();
  await expect(phone.getButton(/Piano Home/)).toBeHidden();
  await phone.getButton('Undo').click();

  await expect(phone.getButton(/Piano Home/)).toBeVisible();
});

test('giving an imported event to another person resolves its overlap', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const chessClub = (await dana.listRows('event')).find(({ title }) => title === 'Chess club');
  const phone = await world.openPhone('Dana', `/events/${chessClub?.id}`);

  await phone.getButton('Who’s going: Leo').click();
  await phone.getControl('checkbox', /Leo/).click();
  await phone.getControl('checkbox', /Maya/).click();
  await phone.getButton('Done').click();
  await expect(phone.getButton('Who’s going: Maya')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.getText('Early release')).toBeVisible();
  await expect(phone.getText(/Leo has two things/)).toBeHidden();
});

test('a weekly event can be given a later end', async ({ world }) => {
  const dana = await world.getAccount('Dana');
  const phone = await world.openPhone('Dana');
  await phone.getButton(/Piano/).click();

  await phone.getButton(/Every week Until April 27/).click();
  await phone.pickDateOrTime('Until', '2027-05-12');
  await phone.getButton('Save').click();

  await expect(phone.getText('Until May 11')).toBeVisible();
  await expect
    .poll(async () => (await listStarts(dana, 'Piano')).slice(-2))
    .toEqual(['2027-05-04T21:30:00Z', '2027-05-11T21:30:00Z']);
});

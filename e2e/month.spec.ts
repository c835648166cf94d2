import { expect, test } from './support/fixtures';

test('a day with an overlap is marked in the grid and in its agenda', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/calendar');

  await phone.getControl('radio', /^Thursday, March 11 .* overlap$/).click();

  await expect(phone.getButton(/Dentist.*Overlap/)).toBeVisible();
});

test('a multi-day event is on its last day', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/calendar');

  await phone.getControl('radio', /^Sunday, March 21/).click();

  await expect(phone.getButton(/Lake weekend/)).toBeVisible();
});

test('the person filter keeps only that person’s events', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/calendar');
  await expect(phone.getButton(/Design review/)).toBeVisible();

  await phone.getControl('radio', 'Leo').click();

  await expect(phone.getButton(/Design review/)).toBeHidden();
  await expect(phone.getButton(/Piano/)).toBeVisible();
});

test('the next month shows its own days', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/calendar');

  await phone.getButton('Next month').click();

  await expect(phone.getText('April 2027')).toBeVisible();
  await expect(phone.getControl('radio', /^Friday, April 30/)).toBeVisible();
});

import { expect, test } from '../support/fixtures';

test('a second account enters the invite code, and both see each other on Family', async ({
  world,
}) => {
  const organizer = await world.openPhone('Dana', '/family');
  await organizer.getButton('Invite to Home').click();
  await organizer.getButton('Create invite').click();
  const code = await organizer.getText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();
  await organizer.getButton('Close').click({ position: { x: 10, y: 10 } });

  const newcomer = await world.openPhone('Kim', '/family');
  await newcomer.getButton('Enter a code').click();
  await newcomer.getField('Invite code').fill(` ${code.toLowerCase()} `);
  await newcomer.getButton('Join circle').click();

  await expect(newcomer.getButton(/^Dana, /)).toBeVisible();
  await expect(organizer.getButton(/^Kim, /)).toBeVisible();
  await expect(organizer.getText('Your household · 3 of 6 seats')).toBeVisible();
});

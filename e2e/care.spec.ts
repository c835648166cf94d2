import { readShareState } from './support/carpools';
import { expect, test } from './support/fixtures';
import { pressNudgeButton } from './support/pressNudgeButton';

test('a new refill nudges, waits in the inbox, and is ordered and picked up', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await phone.grantNotifications();
  await phone.getButton('Add a refill').click();
  await phone.getField('Medication').fill('  Eye drops ');
  await phone.getButton('Next').click();
  await phone.getField('Days of supply').fill('7');
  await phone.getButton('Next').click();
  await expect(phone.getText('This needs to be fewer days than the supply.')).toBeVisible();
  await phone.getField('Days of notice').fill('6');
  await phone.getButton('Next').click();
  await phone.getButton('Add refill').click();
  await expect(phone.getText('Eye drops')).toBeVisible();
  await phone.synchronize();

  await world.setClock('2027-03-10T09:01:00-05:00');
  await expect
    .poll(async () => (await phone.listDeliveredNudges()).map(({ title }) => title))
    .toContain('Ruth’s refill');
  await phone.getControl('tab', 'Today').click();
  await phone.getButton('Ordered Eye drops').click();
  await expect(phone.getText('Refill due')).toBeHidden();

  await world.setClock('2027-03-11T10:00:00-05:00');
  await phone.getButton('Picked up Eye drops').click();
  await expect(phone.getText('Picked up. Next refill March 12.')).toBeVisible();
});

test('undoing a pickup restores the supply', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await phone.getButton('Picked up Lisinopril').click();
  await expect(phone.getText(/^30 days left/)).toBeVisible();

  await phone.getButton('Undo').click();
  await phone.synchronize();

  await expect(phone.getText(/^10 days left/)).toBeVisible();
});

test('a shuttle added offline reaches a free member’s inbox and is confirmed', async ({
  world,
}) => {
  const alex = await world.openPhone('Alex', '/care');
  const dana = await world.openPhone('Dana', '/');
  await alex.setConnected(false);
  await alex.getButton('Add a shuttle').click();
  await alex.getField('Appointment').fill('Eye clinic');
  await alex.pickDateOrTime('Starts date', '2027-03-11');
  await alex.getButton('Next').click();
  await alex.getButton('Add shuttle').click();
  await expect(alex.getText('Dana hasn’t answered yet')).toBeVisible();
  await alex.setConnected(true);

  await dana.getButton(/Driver needed.*Eye clinic/i).click();
  await dana.getButton(/^I’ll drive/).click();
  await expect(alex.getText('Dana is driving')).toBeVisible();
  await world.advanceClock({ hours: 24 });

  await expect(alex.getText('Confirmed')).toBeVisible();
});

test('a shuttle that its organizer drives reopens when it is moved', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await phone.getButton('Add a shuttle').click();
  await phone.getField('Appointment').fill('Physio');
  await phone.getButton('Next').click();
  await phone.getControl('radio', /^I’ll drive/).click();
  await phone.getButton('Add shuttle').click();
  await expect(phone.getText('Confirmed')).toBeVisible();

  await phone.getText('Physio').click();
  await phone.getButton('Edit').click();
  await phone.pickDateOrTime('Starts time', '14:00');
  await phone.getButton('Save').click();

  await expect(phone.getText('Pickup 1:15 PM')).toBeVisible();
  await expect(phone.getText('Driver needed')).toBeVisible();
});

test('a refill is shared with a circle that its patient is not in yet', async ({ world }) => {
  const phone = await world.openPhone('Dana', '/plans');
  await phone.getButton('Continue with Household').click();
  await expect(phone.getText(/^Renews March/)).toBeVisible();
  await phone.launch('/refills/new');
  await phone.getField('Medication').fill('Inhaler');
  await phone.getButton(/^Who it’s for/).click();
  await phone.getControl('radio', 'Leo').click();
  await phone.getButton('Next').click();
  await phone.getButton('Next').click();

  await phone.getControl('radio', 'Grandma Ruth').click();
  await expect(phone.getText('This also adds Leo to Grandma Ruth.')).toBeVisible();
  await phone.getButton('Add refill').click();

  const alex = await world.openPhone('Alex', '/care');
  await expect(alex.getButton(/^Inhaler Leo · 30 days left/)).toBeVisible();
});

test('a shuttle with a guest candidate opens where their link is sent', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await phone.getButton('Add a shuttle').click();
  await phone.getField('Appointment').fill('Eye clinic');
  await phone.getButton('Next').click();
  await phone.getButton(/^Who could drive/).click();
  await expect(phone.getControl('checkbox', 'Dana')).toBeVisible();
  await expect(phone.getControl('checkbox', 'Ruth')).toBeHidden();
  await phone.getButton('Add someone').click();
  await phone.getField('Their name').fill('Rosa');
  await phone.getButton('Add person').click();
  await phone.getButton('Done').click();

  await phone.getButton('Add shuttle').click();

  await expect(phone.getButton(/^Send link to Rosa/)).toBeVisible();
});

test.describe('the notification on the refill date', () => {
  const NUDGE_TIME = '2027-03-12T09:01:00-05:00';

  test('Done marks the refill as ordered', async ({ world }) => {
    const phone = await world.openPhone('Alex');
    await phone.grantNotifications();
    await world.setClock(NUDGE_TIME);

    await pressNudgeButton(phone, 'Ruth’s refill', 'done');

    await expect(phone.getText('Ordered March 12')).toBeVisible();
  });

  test('Snooze postpones it', async ({ world }) => {
    const phone = await world.openPhone('Alex');
    await phone.grantNotifications();
    await world.setClock(NUDGE_TIME);

    await pressNudgeButton(phone, 'Ruth’s refill', 'snooze');

    await expect(phone.getText(/^Snoozed · /)).toBeVisible();
  });

  test('Done without a plan offers a message to the refill’s owner', async ({ world }) => {
    const alex = await world.openPhone('Alex', '/care');
    await alex.getButton('Ask someone about Lisinopril').click();
    await alex.getControl('radio', /^Dana/).click();
    await expect(alex.getText('Dana looks after it')).toBeVisible();
    await alex.synchronize();
    await world.setClock('2027-03-12T08:59:00-05:00');
    const dana = await world.openPhone('Dana');
    await dana.grantNotifications();
    const expectedNudge = expect.objectContaining({ title: 'Ruth’s refill' });
    await expect.poll(() => dana.listScheduledNudges()).toContainEqual(expectedNudge);
    await world.setClock(NUDGE_TIME);

    await pressNudgeButton(dana, 'Ruth’s refill', 'done');
    await expect(dana.getText('Not saved: updating a refill needs a plan.')).toBeVisible();
    await dana.getButton('Tell Alex').click();

    await expect
      .poll(async () => (await readShareState(dana)).sharedTexts)
      .toEqual(['I’ve taken care of Ruth’s refill. Could you mark it in Porchlight?']);
  });
});

import { changeStorePlan } from '../support/fakeStore';
import { expect, test } from '../support/fixtures';

const UPGRADE_HEADING = 'Care comes with Household';

test('a lapse leaves a refill visible and read-only until the plan is renewed', async ({
  world,
}) => {
  const phone = await world.openPhone('Alex', '/care');
  await expect(phone.getButton('Picked up Lisinopril')).toBeVisible();
  await expect(phone.getText(UPGRADE_HEADING)).toBeHidden();

  await changeStorePlan(phone, 'simulateLapse');

  await expect(phone.getText(UPGRADE_HEADING)).toBeVisible();
  await expect(phone.getButton('Picked up Lisinopril')).toBeHidden();
  await phone.getText('Lisinopril').click();
  await expect(phone.getText('Read-only without a plan. Reminders continue.')).toBeVisible();
  await expect(phone.getButton('Edit')).toBeHidden();

  await changeStorePlan(phone, 'simulateRenewal');

  await phone.getButton('Edit').click();
  await phone.getField('Pharmacy note').fill('Oak St pharmacy');
  await phone.getButton('Save').click();
  await phone.synchronize();
  const refills = await (await world.getAccount('Alex')).listRows('medicationRefill');
  expect(refills.map((refill) => refill.pharmacyNote)).toContain('Oak St pharmacy');
});

test('an edit queued before a lapse is refused with its reason', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  const otherPhone = await world.openPhone('Alex', '/care');
  await phone.setConnected(false);
  await phone.getButton('Picked up Lisinopril').click();
  await expect(phone.getText(/^30 days left/)).toBeVisible();
  await changeStorePlan(otherPhone, 'simulateLapse');
  await expect(otherPhone.getText(UPGRADE_HEADING)).toBeVisible();

  await phone.setConnected(true);

  await expect(phone.getText(/read-only without a Household or Founders plan/)).toBeVisible();
  await phone.getButton('OK').click();
  await expect(phone.getText(/^10 days left/)).toBeVisible();
});

test('a shuttle can still be answered after a lapse', async ({ world }) => {
  const alex = await world.openPhone('Alex', '/care');
  const dana = await world.openPhone('Dana', '/care');
  await changeStorePlan(alex, 'simulateLapse');
  await expect(alex.getText(UPGRADE_HEADING)).toBeVisible();

  await alex.getText('Cardiology').click();
  await alex.getButton(/^Release(: |$)/).click();
  await alex.getButton('Release the ride').click();
  await dana.getButton(/^I’ll drive/).click();

  await expect(dana.getText('You’re driving')).toBeVisible();
  await alex.getButton('Back').click();
  await expect(alex.getText('Dana is driving')).toBeVisible();
});

import { changeStorePlan, setPurchaseOutcome } from './support/fakeStore';
import { expect, test } from './support/fixtures';

test('a purchase and its lapse reach the household without a restart', async ({ world }) => {
  const dana = await world.openPhone('Dana', '/plans');
  const sam = await world.openPhone('Sam', '/care');
  await expect(sam.getText('Care comes with Household')).toBeVisible();

  await dana.getControl('radio', 'Monthly').click();
  await dana.getButton('Continue with Household').click();

  await expect(dana.getText('Renews April 9 at $6.99 a month.')).toBeVisible();
  await expect(dana.getText('2 of 6')).toBeVisible();
  await expect(sam.getButton('Add a refill')).toBeVisible();

  await changeStorePlan(dana, 'simulateCancel');
  await expect(dana.getText('Cancelled. It’s yours until April 9.')).toBeVisible();
  await world.setClock('2027-04-10T12:00:00-04:00');

  await expect(dana.getText(/^Your paid plan ended April 9/)).toBeVisible();
  await expect(sam.getText('Care comes with Household')).toBeVisible();
});

test('a refused and a pending purchase give no plan until the store approves', async ({
  world,
}) => {
  const phone = await world.openPhone('Kim', '/plans');
  await phone.getControl('radio', /^Founders/).click();

  await setPurchaseOutcome(phone, 'refused');
  await phone.getButton('Continue with Founders').click();
  await expect(phone.getText(/^The store declined the payment/)).toBeVisible();

  await setPurchaseOutcome(phone, 'pending');
  await phone.getButton('Continue with Founders').click();
  await expect(phone.getText(/^Waiting for the store/)).toBeVisible();
  await expect(phone.getControl('heading', 'Solo')).toBeVisible();

  await changeStorePlan(phone, 'simulateRenewal');
  await expect(phone.getText(/\$39\.99 a year, locked in for life/)).toBeVisible();
  await expect(phone.getText(/^Waiting for the store/)).toBeHidden();
});

test('a purchase that could not reach the server arrives on reconnection', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/plans');
  await phone.setConnected(false);
  await phone.getButton('Continue with Household').click();
  await expect(phone.getText(/^Your purchase is safe with the store/)).toBeVisible();

  await phone.setConnected(true);

  await expect(phone.getText(/^Renews March 9, 2028/)).toBeVisible();
});

test('without a store, nothing is for sale and restoring asks the server', async ({ world }) => {
  const phone = await world.openPhone('Kim', '/plans');

  await setPurchaseOutcome(phone, 'unavailable');
  await phone.getButton('Restore purchases').click();

  await expect(phone.getText('No running plan was found.')).toBeVisible();
  await expect(phone.getText('Purchases aren’t available right now.')).toBeVisible();
  await expect(phone.getButton(/^Continue with/)).toBeHidden();
});

test('a member of two households sees the one that pays', async ({ world }) => {
  const dana = await world.openPhone('Dana', '/care');
  const alex = await world.openPhone('Alex', '/plans');

  await alex.getButton(/^Cover Grandma Ruth/).click();
  await alex.getButton('Make it my household').click();
  await expect(dana.getButton('Picked up Lisinopril')).toBeVisible();
  await alex.getButton('Invite to the household').click();
  await alex.getField('Their email (optional)').fill('sam@example.com');
  await alex.getButton('Create invite').click();
  const sam = await world.openPhone('Sam', '/family');
  await world.advanceClock({ minutes: 1 });
  await sam.getButton('Join Grandma Ruth').click();
  await expect(sam.getText('You joined Grandma Ruth.')).toBeVisible();
  await sam.launch('/plans');

  await expect(sam.getText('Owner of Grandma Ruth')).toBeVisible();
});

import { changeStorePlan, setPurchaseOutcome } from '../support/fakeStore';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { closeSheet } from './closeSheet';

test('refills', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await captureScreen(phone.page, 'care');
  await phone.getButton('Ask someone about Lisinopril').click();
  await captureScreen(phone.page, 'refill-assignee');
  await phone.getControl('radio', /Dana/).click();
  await phone.getText('Lisinopril').click();
  await captureScreen(phone.page, 'refill');
  await phone.getButton('Ordered').click();
  await phone.getButton('More').click();
  await captureScreen(phone.page, 'refill-actions');
  await closeSheet(phone);
  await phone.getButton('Edit').click();
  await captureScreen(phone.page, 'refill-edit', 1200);

  await phone.launch('/care');
  await phone.getButton('Add a refill').click();
  await phone.getButton('Next').click();
  await captureScreen(phone.page, 'refill-new-errors');
  await phone.getField('Medication').fill('Fluticasone propionate and salmeterol 250/50 inhaler');
  await phone.getButton(/^Who it’s for/).click();
  await phone.getButton('Add someone').click();
  await captureScreen(phone.page, 'refill-new-person');
  await phone.getButton('Back to the list').click();
  await phone.getControl('radio', /You/).click();
  await phone.getButton('Next').click();
  await phone.pickDateOrTime('Last filled', '2027-02-10');
  await captureScreen(phone.page, 'refill-new-supply');
  await phone.getButton('Next').click();
  await phone.getControl('radio', 'Grandma Ruth').click();
  await captureScreen(phone.page, 'refill-new-sharing');
  await phone.getButton('Add refill').click();
  await captureScreen(phone.page, 'care-two-people', 1100);
  await phone.getControl('tab', 'Today').click();
  await captureScreen(phone.page, 'refill-inbox');
});

test('shuttles', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await phone.getButton('Add a shuttle').click();
  await phone.getField('Appointment').fill('Eye clinic');
  await captureScreen(phone.page, 'shuttle-new-appointment');
  await phone.getButton('Next').click();
  await captureScreen(phone.page, 'shuttle-new-ride');
  await phone.getButton(/^Who could drive/).click();
  await captureScreen(phone.page, 'shuttle-new-drivers');
  await phone.getButton('Done').click();
  await phone.getButton('Add shuttle').click();
  await captureScreen(phone.page, 'care-open-shuttle', 1000);
  await phone.getText('Eye clinic').click();
  await captureScreen(phone.page, 'shuttle');
  await phone.getButton('More').click();
  await captureScreen(phone.page, 'shuttle-actions');
  await phone.getButton('Cancel the ride').click();
  await captureScreen(phone.page, 'shuttle-cancel');
  await phone
    .getSheet('Cancel this ride?')
    .getByRole('button', { name: 'Cancel the ride' })
    .click();
  await captureScreen(phone.page, 'shuttle-cancelled');
  await phone.getButton('Edit').click();
  await captureScreen(phone.page, 'shuttle-edit', 1000);
});

test('care without a plan or without records', async ({ world }) => {
  await captureScreen((await world.openPhone('Hana', '/care')).page, 'care-empty');
  await captureScreen((await world.openPhone('Kim', '/care')).page, 'care-upgrade');
  const alex = await world.getAccount('Alex');
  const { userId: assigneeId } = await world.getAccount('Dana');
  const refill = (await alex.listRows('medicationRefill')).find(
    ({ name }) => name === 'Lisinopril',
  );
  await alex.mutate('medicationRefill', 'update', { assigneeId }, refill?.id);
  const phone = await world.openPhone('Dana', '/care');
  await captureScreen(phone.page, 'care-read-only');
  await phone.getButton('Add a refill').click();
  await captureScreen(phone.page, 'upgrade-sheet');
  await phone.getButton('Not now').click();
  await phone.getText('Lisinopril').click();
  await captureScreen(phone.page, 'refill-read-only');
  await phone.getButton('Back').click();
  await phone.getText('Cardiology').click();
  await captureScreen(phone.page, 'shuttle-read-only');
  await phone.launch('/refills/missing');
  await captureScreen(phone.page, 'refill-missing');
  await phone.launch('/refills/new');
  await captureScreen(phone.page, 'refill-new-upgrade');
});

test('care with many long records, offline', async ({ world }) => {
  const alex = await world.getAccount('Alex');
  const [refill] = await alex.listRows('medicationRefill');
  for (let index = 0; index < 200; index += 1) {
    await alex.mutate('medicationRefill', 'create', {
      scopeId: refill!.scopeId,
      personId: refill!.personId,
      assigneeId: null,
      name: `Hydrochlorothiazide and triamterene ${index + 1} mg capsules`,
      pharmacyNote: 'Northside Community Pharmacy, Rx 4471-90213, ask for the large-print label',
      lastFilledAt: '2027-02-01',
      supplyDays: 30 + index,
      leadDays: 7,
    });
  }
  const phone = await world.openPhone('Alex', '/care');
  await phone.setConnected(false);
  await captureScreen(phone.page, 'care-long-offline');
  await phone.getText(/^Hydro.* 1 mg/).click();
  await captureScreen(phone.page, 'refill-long-offline');
});

test('plans of a subscriber', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/plans');
  await captureScreen(phone.page, 'plans-no-household');
  await phone.getButton(/^Cover Grandma Ruth/).click();
  await captureScreen(phone.page, 'plans-cover-circle');
  await closeSheet(phone);
  await phone.getButton('Change plan').click();
  await phone.setConnected(false);
  await captureScreen(phone.page, 'plans-change-offline');
});

test('plans', async ({ world }) => {
  const dana = await world.openPhone('Dana', '/plans');
  await captureScreen(dana.page, 'plans-solo');
  await setPurchaseOutcome(dana, 'refused');
  await dana.getButton('Continue with Household').click();
  await captureScreen(dana.page, 'plans-refused', 1200);

  await captureScreen((await world.openPhone('Sam', '/plans')).page, 'plans-member');

  const kim = await world.openPhone('Kim', '/plans');
  await setPurchaseOutcome(kim, 'unavailable');
  await captureScreen(kim.page, 'plans-unavailable');

  await captureScreen((await world.openPhone('Ben', '/plans')).page, 'plans-seat');
  const hana = await world.openPhone('Hana', '/plans');
  await captureScreen(hana.page, 'plans-household', 1000);
  await changeStorePlan(hana, 'simulateLapse');
  await expect(hana.getControl('heading', 'Solo')).toBeVisible();
  await captureScreen(hana.page, 'plans-lapsed');
});

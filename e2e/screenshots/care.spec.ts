import { changeStorePlan, setPurchaseOutcome } from '../support/fakeStore';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('refills', async ({ world }) => {
  const phone = await world.openPhone('Alex', '/care');
  await captureScreen(phone.page, 'care');
  await phone.getButton('Ask someone about Lisinopril').click();
  await captureScreen(phone.page, 'refill-assignee');
  await phone.getControl('radio', /Dana/).click();
  await phone.getText('Lisinopril').click();
  await captureScreen(phone.page, 'refill');
  await phone.getButton('Edit').click();
  await captureScreen(phone.page, 'refill-edit', 1200);

  await phone.launch('/care');
  await phone.getButton('Add a refill').click();
  await phone.getButton('Next').click();
  await captureScreen(phone.page, 'refill-new-errors');
  await phone.getField('Medication').fill('Fluticasone propionate and salmeterol 250/50 inhaler');
  await phone.getButton(/^Who it’s for/).click();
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
  await phone.getButton(/^Who it’s for/).click();
  await phone.getSheet('Who’s it for?').getByRole('radio', { name: 'Ruth' }).click();
  await captureScreen(phone.page, 'shuttle-new-appointment');
  await phone.getButton('Next').click();
  await captureScreen(phone.page, 'shuttle-new-ride');
  await phone.getButton('Add shuttle').click();
  await captureScreen(phone.page, 'care-open-shuttle', 1000);
  await phone.getText('Eye clinic').click();
  await captureScreen(phone.page, 'shuttle');
  await phone.getButton('More').click();
  await captureScreen(phone.page, 'shuttle-actions');
  await phone.getButton('Cancel the ride').click();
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
  const phone = await world.openPhone('Dana', '/care');
  await captureScreen(phone.page, 'care-read-only');
  await phone.getButton('Add a refill').click();
  await captureScreen(phone.page, 'upgrade-sheet');
  await phone.getButton('Not now').click();
  await phone.getText('Lisinopril').click();
  await captureScreen(phone.page, 'refill-read-only');
  await phone.launch('/refills/new');
  await captureScreen(phone.page, 'refill-new-upgrade');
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

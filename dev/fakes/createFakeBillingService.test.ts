import { createFakeBillingService } from './createFakeBillingService';
import { createMemoryStateStorage } from './createMemoryStateStorage';

function setUpBilling() {
  const state = { now: new Date('2027-03-09T14:41:00Z'), userId: 'dana' };
  const clock = { getNow: () => state.now, subscribe: () => () => {} };
  const billing = createFakeBillingService(clock, createMemoryStateStorage(), () => state.userId);
  const readReceipt = async () => JSON.parse((await billing.entitlement()).receipt ?? 'null');
  return { state, billing, readReceipt };
}

it('issues no receipt for a refused purchase', async () => {
  const { billing, readReceipt } = setUpBilling();
  billing.store.setState({ purchaseOutcome: 'refused' });

  expect(await billing.purchase('household_monthly')).toEqual({ status: 'refused' });
  expect(await readReceipt()).toBeNull();
});

it('completes a pending purchase on renewal', async () => {
  const { billing } = setUpBilling();
  billing.store.setState({ purchaseOutcome: 'pending' });
  await billing.purchase('founders_yearly');

  billing.simulateRenewal();

  expect((await billing.entitlement()).plan).toBe('founders');
});

it('renews at the end of the period', async () => {
  const { state, billing } = setUpBilling();
  await billing.purchase('household_monthly');

  state.now = new Date('2027-04-10T00:00:00Z');

  expect((await billing.entitlement()).plan).toBe('household');
});

it('runs a cancelled plan to the end of the period', async () => {
  const { state, billing } = setUpBilling();
  await billing.purchase('household_monthly');

  billing.simulateCancel();

  expect((await billing.entitlement()).plan).toBe('household');
  state.now = new Date('2027-04-10T00:00:00Z');
  expect((await billing.entitlement()).plan).toBe('solo');
});

it('issues a lapse later than the purchase while the clock stands still', async () => {
  const { billing, readReceipt } = setUpBilling();
  await billing.purchase('household_yearly');
  const purchase = await readReceipt();

  billing.simulateLapse();

  expect(Date.parse((await readReceipt()).issuedAt)).toBeGreaterThan(Date.parse(purchase.issuedAt));
});

it('keeps the purchases of accounts apart', async () => {
  const { state, billing, readReceipt } = setUpBilling();
  await billing.purchase('household_yearly');

  state.userId = 'sam';

  expect(await readReceipt()).toBeNull();
});

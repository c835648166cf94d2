import { createUnavailableBillingService } from './createUnavailableBillingService';

const service = createUnavailableBillingService();

it('offers no plans', async () => {
  expect(await service.getPlans()).toEqual([]);
});

it('reports a purchase as unavailable', async () => {
  expect(await service.purchase('founders_yearly')).toEqual({ status: 'unavailable' });
});

it.each(['restore', 'entitlement'] as const)('returns no receipt from %s', async (method) => {
  expect(await service[method]()).toEqual({ plan: 'solo', receipt: null });
});

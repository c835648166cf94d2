import { NOW, USER_ID } from '@/test-support/factories';

import { RUTH } from '../testSupport/factories';
import { createRefillSchema, type RefillInput } from './refillSchema';

function parseInput(overrides: Partial<RefillInput>) {
  return createRefillSchema({ userId: USER_ID, members: [RUTH], now: NOW }).safeParse({
    name: 'Lisinopril',
    personId: RUTH.personId,
    pharmacyNote: '',
    lastFilledAt: '2027-03-09',
    supplyDays: '30',
    leadDays: '7',
    scopeId: RUTH.scopeId,
    assigneeId: null,
    ...overrides,
  });
}

it.each([' 30 ', '030', '３０'])('reads %j as 30 days', (supplyDays) => {
  expect(parseInput({ supplyDays }).data?.supplyDays).toBe(30);
});

it('accepts a tracked person from another circle', () => {
  expect(parseInput({ scopeId: 'another-circle' }).success).toBe(true);
});

it.each([
  [{ name: '  ' }, 'name'],
  [{ personId: '', scopeId: USER_ID }, 'personId'],
  [{ supplyDays: '' }, 'supplyDays'],
  [{ supplyDays: '1.5' }, 'supplyDays'],
  [{ supplyDays: '366' }, 'supplyDays'],
  [{ leadDays: '30' }, 'leadDays'],
  [{ lastFilledAt: '2027-03-10' }, 'lastFilledAt'],
  [{ personId: 'non-member' }, 'scopeId'],
])('refuses %j at %s only', (overrides, field) => {
  expect(parseInput(overrides).error?.issues.map(({ path }) => path[0])).toEqual([field]);
});

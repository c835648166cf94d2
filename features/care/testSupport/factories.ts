import type { Row } from '@/lib/sync/entities';
import { USER_ID } from '@/test-support/factories';

import type { Refill } from '../refills/refill';

export const RUTH: Row<'circleMember'> = {
  id: 'ruth-member',
  scopeId: 'circle',
  personId: 'ruth',
  userId: null,
  guardianId: USER_ID,
  name: 'Ruth',
  kind: 'tracked',
  role: 'member',
  color: 'purple',
  createdAt: '2027-01-01T00:00:00Z',
};

/** At `NOW` it has 10 days left. Its refill date is March 12, and its supply ends on March 19. */
export function buildRefill(overrides: Partial<Refill> = {}): Refill {
  return {
    id: 'refill',
    scopeId: USER_ID,
    ownerId: USER_ID,
    personId: RUTH.personId,
    assigneeId: null,
    name: 'Lisinopril',
    pharmacyNote: '',
    supplyDays: 30,
    leadDays: 7,
    lastFilledAt: '2027-02-17',
    orderedAt: null,
    snoozedUntil: null,
    ...overrides,
  };
}

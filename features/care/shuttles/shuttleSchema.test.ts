import { NOW } from '@/test-support/factories';

import { createShuttleSchema, type ShuttleValues } from './shuttleSchema';

const VALUES: ShuttleValues = {
  scopeId: 'circle',
  patientId: 'ruth',
  title: 'Cardiology',
  appointmentAt: '2027-03-15T14:00:00Z',
  pickupAt: '2027-03-15T13:15:00Z',
  pickupText: '',
  candidateIds: ['sam'],
  isDriving: false,
};

it.each([
  [{ title: ' ' }, 'title'],
  [{ candidateIds: [] }, 'candidateIds'],
  [{ pickupAt: '2027-03-15T14:01:00Z' }, 'pickupAt'],
  [{ pickupAt: NOW.toISOString() }, 'pickupAt'],
])('refuses %j at %s only', (overrides, field) => {
  const { error } = createShuttleSchema(NOW).safeParse({ ...VALUES, ...overrides });

  expect(error?.issues.map(({ path }) => path[0])).toEqual([field]);
});

it('accepts the unchanged times of a past shuttle', () => {
  const schema = createShuttleSchema(new Date('2027-04-01T00:00:00Z'), VALUES);

  expect(schema.safeParse({ ...VALUES, title: 'Heart clinic' }).success).toBe(true);
});

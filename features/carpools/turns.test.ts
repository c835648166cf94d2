import fc from 'fast-check';

import { NOW } from '@/test-support/factories';

import { buildClaimedFields, buildRide } from './testSupport/buildRide';
import { planRotation, suggestDriver } from './turns';

describe('suggestDriver', () => {
  const pastRides = [
    buildRide(-48, buildClaimedFields('dana')),
    buildRide(-24, buildClaimedFields('sam')),
  ];

  test('picks the candidate who has driven least', () => {
    expect(suggestDriver(buildRide(24), pastRides, NOW)).toBe('priya');
  });

  test('skips a candidate who has declined', () => {
    const ride = buildRide(24, { responses: { priya: 'declined' } });
    expect(suggestDriver(ride, pastRides, NOW)).toBe('dana');
  });

  test('prefers the person who was asked', () => {
    expect(suggestDriver(buildRide(24, { requestedDriverId: 'sam' }), pastRides, NOW)).toBe('sam');
  });

  test('does not count a past request that was never accepted', () => {
    const rides = [buildRide(-24, { requestedDriverId: 'dana' })];
    expect(suggestDriver(buildRide(24), rides, NOW)).toBe('dana');
  });

  test('returns null when everyone has declined', () => {
    const ride = buildRide(24, { responses: { dana: 'declined' } }, { candidateIds: ['dana'] });
    expect(suggestDriver(ride, [], NOW)).toBeNull();
  });
});

describe('planRotation', () => {
  function buildSeason(legCount: number, candidateIds: string[]) {
    return Array.from({ length: legCount }, (_, index) =>
      buildRide(index + 1, { direction: index % 2 === 0 ? 'to' : 'from' }, { candidateIds }),
    );
  }

  test('turn counts differ by at most one', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 60 }),
        fc.integer({ min: 1, max: 7 }),
        (legCount, personCount) => {
          const ids = Array.from({ length: personCount }, (_, index) => `person-${index}`);
          const assignments = planRotation(buildSeason(legCount, ids), NOW);
          const counts = ids.map(
            (id) => assignments.filter(({ driverId }) => driverId === id).length,
          );
          expect(assignments).toHaveLength(legCount);
          expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
        },
      ),
      { seed: 1 },
    );
  });

  test('two candidates alternate directions', () => {
    const assignments = planRotation(buildSeason(4, ['dana', 'sam']), NOW);
    expect(assignments.map(({ driverId }) => driverId)).toEqual(['dana', 'sam', 'sam', 'dana']);
  });

  test('omits legs that are claimed, pending, requested, cancelled or past', () => {
    const rides = [
      buildRide(-1),
      buildRide(1, buildClaimedFields('sam')),
      buildRide(2, { responses: { dana: 'accepted' } }),
      buildRide(3, { requestedDriverId: 'sam' }),
      buildRide(4, { status: 'cancelled' }),
      buildRide(5),
    ];
    expect(planRotation(rides, NOW)).toEqual([{ ride: rides[5], driverId: 'priya' }]);
  });

  test('passes over a busy candidate', () => {
    expect(planRotation([buildRide(1)], NOW, (id) => id === 'dana')).toMatchObject([
      { driverId: 'sam' },
    ]);
  });
});

import { startOfDay } from 'date-fns';

import type { Ride } from '@/features/carpools/rides';

import { sortRefills, type Refill } from './refills/refill';

export type RecordType = 'refill' | 'shuttle';

/** One row of the Care tab. */
export type CareItem = { key: string } & (
  | { type: 'heading'; title: string; addedType?: RecordType }
  | { type: 'empty'; addedType: RecordType }
  | { type: 'refill'; refill: Refill }
  | { type: 'shuttle'; ride: Ride }
);

function buildSection(title: string, addedType: RecordType, items: CareItem[]): CareItem[] {
  const emptyItem: CareItem = { key: `empty:${addedType}`, type: 'empty', addedType };
  return [
    { key: title, type: 'heading', title, addedType },
    ...(items.length > 0 ? items : [emptyItem]),
  ];
}

/** `rides` are sorted by departure. Those before today come last, the latest first. */
export function listCareItems(
  refills: readonly Refill[],
  rides: readonly Ride[],
  now: Date,
): CareItem[] {
  const todayTime = startOfDay(now).getTime();
  const convertRide = (ride: Ride): CareItem => ({ key: ride.leg.id, type: 'shuttle', ride });
  const refillItems = sortRefills(refills).map((refill): CareItem => ({
    key: refill.id,
    type: 'refill',
    refill,
  }));
  const currentItems = rides.filter((ride) => ride.departTime >= todayTime).map(convertRide);
  const pastItems = rides.filter((ride) => ride.departTime < todayTime).map(convertRide);
  const pastHeading: CareItem = { key: 'past', type: 'heading', title: 'Earlier shuttles' };

  return [
    ...buildSection('Refills', 'refill', refillItems),
    ...buildSection('Shuttles', 'shuttle', currentItems),
    ...(pastItems.length > 0 ? [pastHeading, ...pastItems.reverse()] : []),
  ];
}

import { getGroupId, groupRides, type Carpool, type Ride } from '../rides';

/** A leg is shown as current until the server marks it done, an hour after departure. */
const COMPLETION_DELAY_MS = 60 * 60_000;

/** A series, or a single carpool. */
export interface CarpoolGroup {
  id: string;
  rides: Ride[];
  /** The next date that takes place. Failing that, the next cancelled one, or else the last. */
  carpool: Carpool;
  sortTime: number;
  isPast: boolean;
}

/** Current groups soonest first, then past groups latest first. Shuttles are omitted. */
export function listCarpoolGroups(rides: readonly Ride[], now: Date): CarpoolGroup[] {
  const carpoolRides = rides.filter(({ carpool }) => carpool.kind === 'carpool');
  return groupRides(carpoolRides, ({ carpool }) => getGroupId(carpool))
    .map((group) => {
      const currentRides = group.filter(
        ({ departTime }) => departTime + COMPLETION_DELAY_MS > now.getTime(),
      );
      const { carpool, departTime } =
        currentRides.find(({ leg }) => leg.status !== 'cancelled') ??
        currentRides[0] ??
        group.at(-1) ??
        group[0];
      const isPast = currentRides.length === 0;
      return {
        id: getGroupId(carpool),
        rides: group,
        carpool,
        sortTime: isPast ? -departTime : departTime,
        isPast,
      };
    })
    .sort(
      (first, second) =>
        Number(first.isPast) - Number(second.isPast) || first.sortTime - second.sortTime,
    );
}

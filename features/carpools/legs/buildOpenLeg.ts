import type { Carpool, Leg } from '../rides';

/** The row that the server creates for a new leg of `carpool`, for previews. */
export function buildOpenLeg(
  carpool: Pick<Carpool, 'id' | 'scopeId' | 'riderIds' | 'candidateIds'>,
  values: Pick<Leg, 'id' | 'direction' | 'departAt' | 'pickupText'>,
): Leg {
  return {
    ...values,
    scopeId: carpool.scopeId,
    carpoolId: carpool.id,
    riderIds: carpool.riderIds,
    candidateIds: carpool.candidateIds,
    responses: Object.fromEntries(carpool.candidateIds.map((id) => [id, 'unanswered'])),
    status: 'open',
    driverId: null,
    confirmedAt: null,
    requestedDriverId: null,
    nudgeTimes: {},
  };
}

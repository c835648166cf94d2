import { addPreviews, buildCommand, previewPatch, type Edit } from '@/lib/sync/edits';

import { buildBatchAnswer } from '../legs/legEdits';
import type { Assignment } from '../turns';

/** The user's own turns go as claims, which carry the departures that they saw. */
export function buildShareOut(
  seriesId: string,
  assignments: readonly Assignment[],
  userId: string,
): Edit[] {
  const ownRides = assignments
    .filter(({ driverId }) => driverId === userId)
    .map(({ ride }) => ride);
  const requests = assignments
    .filter(({ driverId }) => driverId !== userId)
    .map(({ ride, driverId }) => ({ legId: ride.leg.id, driverId }));
  const requestEdit = addPreviews(
    buildCommand('post', '/carpool-series/{series_id}/share-out', {
      path: { series_id: seriesId },
      body: { assignments: requests },
    }),
    requests.map(({ legId, driverId }) =>
      previewPatch('leg', legId, { requestedDriverId: driverId }),
    ),
  );
  return [
    ...(ownRides.length > 0 ? [buildBatchAnswer('claim', ownRides, userId)] : []),
    ...(requests.length > 0 ? [requestEdit] : []),
  ];
}

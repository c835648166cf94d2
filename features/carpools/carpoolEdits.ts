import {
  addPreviews,
  buildDelete,
  buildUpdate,
  previewPatch,
  previewRemove,
  type Edit,
  type Preview,
} from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';

import { groupRides, type Carpool, type Ride } from './rides';

function previewRemovals(rides: readonly Ride[]): Preview[] {
  return rides.flatMap(({ carpool, leg }) => [
    previewRemove('leg', leg.id),
    previewRemove('carpool', carpool.id),
  ]);
}

/** Cancels or skips one date, or brings it back. Legs that have left stay as they are. */
export function buildCancellation(
  carpool: Carpool,
  dateRides: readonly Ride[],
  isCancelled: boolean,
  now: Date,
): Edit {
  const previews = dateRides
    .filter(({ leg, departTime }) => departTime > now.getTime() && leg.riderIds.length > 0)
    .map(({ leg }) =>
      previewPatch('leg', leg.id, {
        status: isCancelled ? 'cancelled' : 'open',
        driverId: null,
        requestedDriverId: null,
        responses: { ...leg.responses, ...(leg.driverId && { [leg.driverId]: 'unanswered' }) },
      }),
    );
  return addPreviews(buildUpdate('carpool', carpool.id, { isCancelled }), previews);
}

/** Asks `personId` to drive on every upcoming date of the series, or on the single carpool. */
export function buildCandidateAddition(
  carpool: Carpool,
  series: Row<'carpoolSeries'> | undefined,
  personId: string,
): Edit {
  const candidateIds = [...carpool.candidateIds, personId];
  if (!series) return buildUpdate('carpool', carpool.id, { candidateIds });
  return addPreviews(
    buildUpdate('carpoolSeries', series.id, { candidateIds: [...series.candidateIds, personId] }),
    [previewPatch('carpool', carpool.id, { candidateIds })],
  );
}

/** Deletes a single carpool, or every date of a series. */
export function buildGroupDeletion(carpool: Carpool, groupedRides: readonly Ride[]): Edit {
  const deletion = carpool.seriesId
    ? buildDelete('carpoolSeries', carpool.seriesId)
    : buildDelete('carpool', carpool.id);
  return addPreviews(deletion, previewRemovals(groupedRides));
}

/** The dates that start after `endsAt` and whose first leg has not left. */
export function listEndedDates(seriesRides: readonly Ride[], endsAt: Date, now: Date): Ride[][] {
  return groupRides(seriesRides, ({ carpool }) => carpool.id).filter(
    ([{ carpool, departTime }]) =>
      Date.parse(carpool.startAt) > endsAt.getTime() && departTime > now.getTime(),
  );
}

/** Deletes a series that would keep no date, because no screen could reach it or its guest links. */
export function buildSeriesEnd(
  seriesId: string,
  seriesRides: readonly Ride[],
  endsAt: Date,
  now: Date,
): Edit {
  const endedRides = listEndedDates(seriesRides, endsAt, now).flat();
  const edit =
    endedRides.length === seriesRides.length
      ? buildDelete('carpoolSeries', seriesId)
      : buildUpdate('carpoolSeries', seriesId, { endsAt: endsAt.toISOString() });
  return addPreviews(edit, previewRemovals(endedRides));
}

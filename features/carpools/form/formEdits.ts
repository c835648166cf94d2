import {
  addPreviews,
  buildUpdate,
  previewInsert,
  previewPatch,
  type Edit,
  type Preview,
} from '@/lib/sync/edits';
import type { MutationValues, Row } from '@/lib/sync/entities';

import { getDeparture, getEventTimes, getOffsetMinutes, type EventTimes } from './departures';
import { getDefaultLegValues, type RideValues } from './rideValues';
import { buildOpenLeg } from '../legs/buildOpenLeg';
import { listLegDirections, type Carpool, type Leg } from '../rides';

type Series = Row<'carpoolSeries'>;

interface CarpoolCreation {
  carpoolId: string;
  seriesId: string | null;
  event: Row<'event'>;
  organizer: Pick<Row<'user'>, 'id' | 'timeZone'>;
  generateId(): string;
}

function getSeriesFields(
  values: RideValues,
  times: EventTimes,
): Omit<Series, 'id' | 'scopeId' | 'organizerId' | 'title' | 'endsAt'> {
  return {
    direction: values.direction,
    riderIds: values.riderIds,
    candidateIds: values.candidateIds,
    toOffsetMinutes: getOffsetMinutes(times, 'to', values.to.departAt),
    fromOffsetMinutes: getOffsetMinutes(times, 'from', values.from.departAt),
    toPickupText: values.to.pickupText,
    fromPickupText: values.from.pickupText,
  };
}

/** Previews the first date only. The server creates the later dates of a series. */
export function buildCarpoolCreation(values: RideValues, creation: CarpoolCreation): Edit {
  const { carpoolId, seriesId, event, organizer, generateId } = creation;
  const { scopeId, riderIds, candidateIds, direction } = values;
  const times = getEventTimes(event);
  const shared = { scopeId, eventId: event.id, seriesId, riderIds, candidateIds };
  const owned = { scopeId, organizerId: organizer.id, title: event.title };
  const carpool: Carpool = {
    ...shared,
    ...owned,
    ...times,
    id: carpoolId,
    kind: 'carpool',
    location: event.location,
    timeZone: organizer.timeZone,
    direction,
    isCancelled: false,
    isEventCancelled: false,
  };
  const legs = listLegDirections(direction).map((legDirection) => ({
    id: generateId(),
    direction: legDirection,
    departAt: values[legDirection].departAt.toISOString(),
    pickupText: values[legDirection].pickupText,
  }));
  const previews = [
    previewInsert('carpool', carpool),
    ...legs.map((leg) => previewInsert('leg', buildOpenLeg(carpool, leg))),
  ];
  if (seriesId) {
    const series = { ...owned, ...getSeriesFields(values, times), id: seriesId, endsAt: null };
    previews.push(previewInsert('carpoolSeries', series));
  }
  const mutationValues: MutationValues<'carpool', 'create'> = { ...shared, legs };
  return {
    kind: 'mutation',
    entity: 'carpool',
    action: 'create',
    rowId: carpoolId,
    values: mutationValues,
    previews,
  };
}

/** The series' values, shown on the date of `times`. */
export function getSeriesValues(series: Series, times: EventTimes): RideValues {
  const { scopeId, riderIds, candidateIds, direction } = series;
  return {
    scopeId,
    riderIds,
    candidateIds,
    direction,
    to: {
      departAt: getDeparture(times, 'to', series.toOffsetMinutes),
      pickupText: series.toPickupText,
    },
    from: {
      departAt: getDeparture(times, 'from', series.fromOffsetMinutes),
      pickupText: series.fromPickupText,
    },
  };
}

export function getDateValues(carpool: Carpool, legs: readonly Leg[]): RideValues {
  const { scopeId, riderIds, candidateIds, direction } = carpool;
  const values = { scopeId, riderIds, candidateIds, direction, ...getDefaultLegValues(carpool) };
  for (const leg of legs) {
    values[leg.direction] = { departAt: new Date(leg.departAt), pickupText: leg.pickupText };
  }
  return values;
}

/** The entries of `after` that differ from `before`, or null when none does. */
function pickChanges<Fields extends object>(before: Fields, after: Fields): Partial<Fields> | null {
  const entries = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Fields]),
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Fields>) : null;
}

export function buildSeriesUpdates(
  seriesId: string,
  times: EventTimes,
  before: RideValues,
  after: RideValues,
): Edit[] {
  const changes = pickChanges(getSeriesFields(before, times), getSeriesFields(after, times));
  return changes ? [buildUpdate('carpoolSeries', seriesId, changes)] : [];
}

function previewLegPeople(leg: Leg, before: RideValues, after: RideValues): Preview {
  const keptResponses = Object.entries(leg.responses).filter(
    ([id]) => after.candidateIds.includes(id) || !before.candidateIds.includes(id),
  );
  return previewPatch('leg', leg.id, {
    riderIds: after.riderIds.filter(
      (id) => leg.riderIds.includes(id) || !before.riderIds.includes(id),
    ),
    candidateIds: after.candidateIds,
    responses: Object.fromEntries([
      ...after.candidateIds.map((id) => [id, 'unanswered']),
      ...keptResponses,
    ]),
  });
}

/** `legs` are the carpool's legs that have not left. */
export function buildDateUpdates(
  carpoolId: string,
  legs: readonly Leg[],
  before: RideValues,
  after: RideValues,
): Edit[] {
  const getCarpoolFields = ({ direction, riderIds, candidateIds }: RideValues) => ({
    direction,
    riderIds,
    candidateIds,
  });
  const getLegFields = (values: RideValues, { direction }: Leg) => ({
    departAt: values[direction].departAt.toISOString(),
    pickupText: values[direction].pickupText,
  });

  const legEdits = legs
    .filter((leg) => listLegDirections(after.direction).includes(leg.direction))
    .flatMap((leg) => {
      const changes = pickChanges(getLegFields(before, leg), getLegFields(after, leg));
      return changes ? buildUpdate('leg', leg.id, changes) : [];
    });
  const changes = pickChanges(getCarpoolFields(before), getCarpoolFields(after));
  if (!changes) return legEdits;
  // The legs change first, so that a newly added candidate is asked about the new time.
  const previews = legs.map((leg) => previewLegPeople(leg, before, after));
  return [...legEdits, addPreviews(buildUpdate('carpool', carpoolId, changes), previews)];
}

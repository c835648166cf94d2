import { buildOpenLeg } from '@/features/carpools/legs/buildOpenLeg';
import type { Carpool } from '@/features/carpools/rides';
import {
  addPreviews,
  buildCreate,
  buildDelete,
  buildUpdate,
  previewInsert,
  previewPatch,
  previewRemove,
  type Edit,
} from '@/lib/sync/edits';
import type { MutationValues, Row } from '@/lib/sync/entities';

/** The server derives a carpool with the shuttle's id, and one leg, which these edits preview. */
export type Shuttle = Row<'careShuttle'>;

function deriveCarpoolFields(shuttle: Shuttle) {
  return {
    title: shuttle.title,
    startAt: shuttle.appointmentAt,
    endAt: shuttle.appointmentAt,
    riderIds: [shuttle.patientId],
    candidateIds: shuttle.candidateIds,
    isCancelled: shuttle.isCancelled,
  };
}

export function buildShuttleCreate(shuttle: Shuttle, organizer: Row<'user'>): Edit {
  const { id, ...values } = shuttle;
  const carpool: Carpool = {
    ...deriveCarpoolFields(shuttle),
    id,
    scopeId: shuttle.scopeId,
    kind: 'shuttle',
    organizerId: organizer.id,
    timeZone: organizer.timeZone,
    seriesId: null,
    eventId: null,
    allDay: false,
    location: null,
    direction: 'to',
    isEventCancelled: false,
  };
  const leg = buildOpenLeg(carpool, {
    id: shuttle.legId,
    direction: 'to',
    departAt: shuttle.pickupAt,
    pickupText: shuttle.pickupText,
  });
  return addPreviews(buildCreate('careShuttle', id, values, {}), [
    previewInsert('carpool', carpool),
    previewInsert('leg', leg),
  ]);
}

export function buildShuttleUpdate(
  shuttle: Shuttle,
  changes: MutationValues<'careShuttle', 'update'>,
): Edit {
  const updated = { ...shuttle, ...changes };
  return addPreviews(buildUpdate('careShuttle', shuttle.id, changes), [
    previewPatch('carpool', shuttle.id, deriveCarpoolFields(updated)),
    previewPatch('leg', shuttle.legId, {
      departAt: updated.pickupAt,
      pickupText: updated.pickupText,
      riderIds: [updated.patientId],
      ...(changes.isCancelled !== undefined && {
        status: changes.isCancelled ? 'cancelled' : 'open',
        driverId: null,
      }),
    }),
  ]);
}

export function buildShuttleDelete(shuttle: Shuttle): Edit {
  return addPreviews(buildDelete('careShuttle', shuttle.id), [
    previewRemove('carpool', shuttle.id),
    previewRemove('leg', shuttle.legId),
  ]);
}

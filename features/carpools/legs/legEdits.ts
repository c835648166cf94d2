import type { Schemas } from '@/lib/api/types';
import { addPreviews, buildCommand, previewPatch, type Edit, type Preview } from '@/lib/sync/edits';

import type { Leg, Ride } from '../rides';

type LegAction = Schemas['LegAction'];

const RESPONSES = {
  claim: 'accepted',
  decline: 'declined',
  release: 'unanswered',
  retract: 'unanswered',
} as const;

/** A claim previews only the user's response, because the server decides who drives. */
function previewAnswer(action: LegAction, leg: Leg, userId: string): Preview {
  const isWithdrawal = action === 'release' || action === 'decline';
  return previewPatch('leg', leg.id, {
    responses: { ...leg.responses, [userId]: RESPONSES[action] },
    ...(isWithdrawal && leg.driverId === userId && { driverId: null, status: 'open' }),
    ...(action === 'decline' && leg.requestedDriverId === userId && { requestedDriverId: null }),
    ...(action === 'retract' && leg.status === 'declined' && { status: 'open' }),
  });
}

export function buildAnswer(action: LegAction, leg: Leg, userId: string): Edit {
  const command = buildCommand('patch', '/legs/{leg_id}', {
    path: { leg_id: leg.id },
    body: { action, departAt: leg.departAt },
  });
  return addPreviews(command, [previewAnswer(action, leg, userId)]);
}

/** The server applies `action` to the legs that allow it, and notifies the user of the others. */
export function buildBatchAnswer(action: LegAction, rides: readonly Ride[], userId: string): Edit {
  const legs = rides.map(({ leg }) => ({ id: leg.id, departAt: leg.departAt }));
  return addPreviews(
    buildCommand('patch', '/legs', { body: { action, legs } }),
    rides.map(({ leg }) => previewAnswer(action, leg, userId)),
  );
}

export function buildRiderChange({ carpool, leg }: Ride, riderId: string, isRiding: boolean): Edit {
  const command = buildCommand('put', '/legs/{leg_id}/riders/{person_id}', {
    path: { leg_id: leg.id, person_id: riderId },
    body: { isRiding },
  });
  const riderIds = carpool.riderIds.filter((id) =>
    id === riderId ? isRiding : leg.riderIds.includes(id),
  );
  return addPreviews(command, [previewPatch('leg', leg.id, { riderIds })]);
}

export function buildNudge(leg: Leg, personId: string, now: Date): Edit {
  const command = buildCommand('post', '/legs/{leg_id}/nudges', {
    path: { leg_id: leg.id },
    body: { personId },
  });
  const nudgeTimes = { ...leg.nudgeTimes, [personId]: now.toISOString() };
  return addPreviews(command, [previewPatch('leg', leg.id, { nudgeTimes })]);
}

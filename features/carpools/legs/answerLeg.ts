import type { Session } from '@/lib/session/openSession';
import { showToast } from '@/lib/toast';
import { formatCount } from '@/utils/text';

import { buildAnswer, buildBatchAnswer } from './legEdits';
import { describePendingClaim } from './legWording';
import type { Leg, Ride } from '../rides';

/** Announces only the claims that the server has granted. The outbox reports refusals. */
async function announceClaims({ sync, userId }: Session, legs: readonly Leg[]): Promise<void> {
  const isSynced = await sync.synchronize();
  const table = sync.getTable('leg');
  const grantedCount = legs.filter(({ id }) => table.get(id)?.driverId === userId).length;
  if (grantedCount > 0) {
    const suffix = legs.length > 1 ? ` ${formatCount(grantedCount, 'ride')}` : '';
    showToast({ message: `You’re driving${suffix}. Thank you.` });
  } else if (!isSynced) {
    showToast({ message: `${describePendingClaim(true)}.` });
  }
}

export async function claimLeg(session: Session, leg: Leg): Promise<void> {
  await session.sync.enqueue(buildAnswer('claim', leg, session.userId));
  void announceClaims(session, [leg]);
}

export async function claimRides(session: Session, rides: readonly Ride[]): Promise<void> {
  await session.sync.enqueue(buildBatchAnswer('claim', rides, session.userId));
  void announceClaims(
    session,
    rides.map(({ leg }) => leg),
  );
}

export async function declineLeg({ sync, userId }: Session, leg: Leg): Promise<void> {
  await sync.enqueue(buildAnswer('decline', leg, userId));
  showToast({
    message: 'Got it, not this time.',
    onUndo: () => sync.enqueue(buildAnswer('retract', leg, userId)),
  });
}

export function releaseLeg({ sync, userId }: Session, leg: Leg): Promise<void> {
  return sync.enqueue(buildAnswer('release', leg, userId));
}

import type { Row } from '@/lib/sync/entities';

export type Invite = Row<'invite'>;
export type ReceivedInvite = Row<'receivedInvite'>;

/** `ACDE-3467` */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function composeInviteMessage(apiUrl: string, circleName: string, code: string): string {
  return [
    `Join ${circleName} on Porchlight: ${apiUrl}/join#${code}`,
    `Or enter the code ${formatInviteCode(code)} on the Family tab.`,
  ].join('\n');
}

/** The circle's invites that can still be redeemed, newest first. */
export function listOpenInvites(invites: readonly Invite[], circleId: string, now: Date): Invite[] {
  return invites
    .filter(({ scopeId, usedBy, revokedAt }) => scopeId === circleId && !usedBy && !revokedAt)
    .filter(({ expiresAt }) => Date.parse(expiresAt) > now.getTime())
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** The latest invite to each circle, unless it has expired or was declined. */
export function listUnansweredInvites(
  invites: readonly ReceivedInvite[],
  now: Date,
): ReceivedInvite[] {
  const oldestFirst = [...invites].sort(
    (first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt),
  );
  const latestByCircleId = new Map(oldestFirst.map((invite) => [invite.circleId, invite]));
  return [...latestByCircleId.values()].filter(
    ({ status, expiresAt }) => status !== 'declined' && Date.parse(expiresAt) > now.getTime(),
  );
}

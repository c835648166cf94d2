import type { Circle } from '../circles';
import type { Invite, ReceivedInvite } from '../invites';
import type { Person } from '../people';

export function buildCircle(overrides: Partial<Circle> = {}): Circle {
  const id = overrides.id ?? 'circle';
  return {
    id,
    scopeId: id,
    name: 'Home',
    ownerId: 'dana',
    isHousehold: false,
    createdAt: '2027-03-01T12:00:00Z',
    ...overrides,
  };
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return { id: 'sam', name: 'Sam', color: 'blue', isMe: false, hasAccount: true, ...overrides };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'invite',
    scopeId: 'circle',
    code: 'ACDE3467',
    email: null,
    createdAt: '2027-03-08T12:00:00Z',
    expiresAt: '2027-03-15T12:00:00Z',
    usedBy: null,
    revokedAt: null,
    ...overrides,
  };
}

export function buildReceivedInvite(overrides: Partial<ReceivedInvite> = {}): ReceivedInvite {
  return {
    id: 'received-invite',
    scopeId: 'dana',
    circleId: 'circle',
    code: 'ACDE3467',
    circleName: 'Swim team parents',
    inviterName: 'Priya',
    expiresAt: '2027-03-15T12:00:00Z',
    status: 'waiting',
    ...overrides,
  };
}

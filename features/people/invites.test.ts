import { listOpenInvites, listUnansweredInvites } from './invites';
import { buildInvite, buildReceivedInvite } from './testSupport/factories';

const NOW = new Date('2027-03-09T14:41:00Z');

test.each([
  ['used', { usedBy: 'sam' }],
  ['revoked', { revokedAt: '2027-03-09T10:00:00Z' }],
  ['expired', { expiresAt: NOW.toISOString() }],
  ['for another circle', { scopeId: 'other' }],
])('an invite that is %s is not open', (_, overrides) => {
  const openInvite = buildInvite();

  expect(listOpenInvites([openInvite, buildInvite(overrides)], 'circle', NOW)).toEqual([
    openInvite,
  ]);
});

test('a postponed invite is still unanswered', () => {
  const invite = buildReceivedInvite({ status: 'postponed' });

  expect(listUnansweredInvites([invite], NOW)).toEqual([invite]);
});

test('an expired invite is not unanswered', () => {
  const invite = buildReceivedInvite({ expiresAt: NOW.toISOString() });

  expect(listUnansweredInvites([invite], NOW)).toEqual([]);
});

test('declining the latest invite to a circle hides the earlier ones', () => {
  const latest = buildReceivedInvite({ expiresAt: '2027-03-16T12:00:00Z', status: 'declined' });

  expect(listUnansweredInvites([latest, buildReceivedInvite()], NOW)).toEqual([]);
});

test('a new invite after a declined one is unanswered', () => {
  const latest = buildReceivedInvite({ expiresAt: '2027-03-16T12:00:00Z' });
  const declined = buildReceivedInvite({ status: 'declined' });

  expect(listUnansweredInvites([latest, declined], NOW)).toEqual([latest]);
});

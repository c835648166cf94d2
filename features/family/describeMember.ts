import type { Member } from '@/features/people/circles';
import type { People } from '@/features/people/people';

/** The member's part in their circle. Null for an ordinary account holder. */
export function describeMember(member: Member, people: People): string | null {
  if (member.role === 'owner') return 'Owner';
  const guardian = people.get(member.guardianId ?? '');
  if (!guardian) return null;
  return guardian.isMe ? 'Nudges come to you' : `Nudges go to ${guardian.name}`;
}

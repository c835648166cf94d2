import type { Tint } from '@/constants/theme';
import type { Row, Table } from '@/lib/sync/entities';

export interface Person {
  id: string;
  name: string;
  color: Tint;
  isMe: boolean;
  hasAccount: boolean;
}

export type People = ReadonlyMap<string, Person>;

/** One entry per person across all circles. A household's name and color for them come first. */
export function collectPeople(
  profile: Row<'user'>,
  members: readonly Row<'circleMember'>[],
  circles: Table<'circle'>,
): People {
  const getRank = (member: Row<'circleMember'>): number =>
    circles.get(member.scopeId)?.isHousehold ? 0 : 1;
  const sortedMembers = [...members].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
      first.id.localeCompare(second.id),
  );

  const ownColor = sortedMembers.find((member) => member.personId === profile.id)?.color;
  const people = new Map<string, Person>();
  people.set(profile.id, {
    id: profile.id,
    name: profile.displayName,
    color: ownColor ?? 'green',
    isMe: true,
    hasAccount: true,
  });
  for (const { personId: id, name, color, kind } of sortedMembers) {
    if (people.has(id)) continue;
    people.set(id, { id, name, color, isMe: false, hasAccount: kind === 'account' });
  }
  return people;
}

/** Skips ids that the user does not share a circle with. */
export function findPeople(people: People, personIds: readonly string[]): Person[] {
  return personIds.flatMap((id) => people.get(id) ?? []);
}

export function getPersonLabel(person: Person): string {
  return person.isMe ? 'You' : person.name;
}

import { TINTS, type Tint } from '@/constants/theme';
import type { Row } from '@/lib/sync/entities';
import { formatCount, formatList } from '@/utils/text';

import { getPersonLabel, type Person } from './people';

export type Circle = Row<'circle'>;
export type Member = Row<'circleMember'>;

export const MAX_HOUSEHOLD_SEATS = 6;
const MAX_LISTED_NAMES = 4;

/** The user's own household, then other households, then the rest, oldest first. */
export function sortCircles(circles: readonly Circle[], userId: string): Circle[] {
  function getRank(circle: Circle): number {
    if (!circle.isHousehold) return 2;
    return circle.ownerId === userId ? 0 : 1;
  }
  return [...circles].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
      first.name.localeCompare(second.name),
  );
}

export function hasOwnHousehold(circles: readonly Circle[], userId: string): boolean {
  return circles.some((circle) => circle.isHousehold && circle.ownerId === userId);
}

/** Mirrors the server's rule: the member themselves, their guardian, or the circle's owner. */
export function canManageMember(member: Member, circle: Circle, userId: string): boolean {
  return [member.userId, member.guardianId, circle.ownerId].includes(userId);
}

/** The first tint that the fewest of `people` have. */
export function chooseLeastUsedColor(people: readonly { color: Tint }[]): Tint {
  const countUses = (tint: Tint): number => people.filter(({ color }) => color === tint).length;
  return TINTS.reduce((best, tint) => (countUses(tint) < countUses(best) ? tint : best));
}

/** `2 of 6 seats` for a household, and `5 people` for any other circle. */
export function formatCircleSize(circle: Circle, people: readonly Person[]): string {
  if (!circle.isHousehold) return formatCount(people.length, 'person', 'people');
  return `${people.filter((person) => person.hasAccount).length} of ${MAX_HOUSEHOLD_SEATS} seats`;
}

/** `You, Sam and Priya`, or `You, Sam, Priya and 9 others`. */
export function formatPeople(people: readonly Person[]): string {
  const labels = people.map(getPersonLabel);
  if (labels.length <= MAX_LISTED_NAMES) return formatList(labels);
  const listedLabels = labels.slice(0, MAX_LISTED_NAMES - 1);
  return formatList([...listedLabels, `${labels.length - listedLabels.length} others`]);
}

import type { Need } from '@/features/people/needs';
import { formatDay } from '@/utils/formatDate';
import { formatCount } from '@/utils/text';

const KINDS_BY_PRIORITY: Need['kind'][] = ['ride', 'overlap', 'refill', 'todo'];

/** Soonest first, with undated needs last. */
export function sortNeeds(needs: readonly Need[]): Need[] {
  const getTime = (need: Need): number => need.dueTime ?? Number.MAX_SAFE_INTEGER;
  return [...needs].sort((first, second) => getTime(first) - getTime(second));
}

function describePersonCount(kind: Need['kind'], count: number): string {
  switch (kind) {
    case 'ride':
      return count === 1 ? 'Needs a ride' : `Needs ${count} rides`;
    case 'overlap':
      return formatCount(count, 'overlap');
    case 'refill':
      return formatCount(count, 'refill');
    case 'todo':
      return `${count} to do`;
  }
}

/** One phrase per kind of need that the person has, most pressing first. */
export function summarizePersonNeeds(needs: readonly Need[], personId: string): string[] {
  const ownNeeds = needs.filter((need) => need.personId === personId);
  return KINDS_BY_PRIORITY.flatMap((kind) => {
    const count = ownNeeds.filter((need) => need.kind === kind).length;
    return count > 0 ? describePersonCount(kind, count) : [];
  });
}

/** The circle's most pressing need, or null. */
export function summarizeCircleNeeds(
  needs: readonly Need[],
  circleId: string,
  now: Date,
): string | null {
  const listNeeds = (kind: Need['kind']): Need[] =>
    needs.filter((need) => need.scopeId === circleId && need.kind === kind);

  // A ride is one need per rider, and those share a destination and a time.
  const rides = listNeeds('ride').map(({ href, dueTime }) => JSON.stringify([href, dueTime]));
  const rideCount = new Set(rides).size;
  if (rideCount > 0) return `${formatCount(rideCount, 'ride needs', 'rides need')} a driver`;

  const [refill] = sortNeeds(listNeeds('refill'));
  if (refill) return describeRefill(refill, now);

  const todoCount = listNeeds('todo').length;
  return todoCount > 0 ? `${todoCount} to do` : null;
}

function describeRefill({ dueTime }: Need, now: Date): string {
  if (dueTime === null || dueTime <= now.getTime()) return 'A refill is due';
  const day = formatDay(new Date(dueTime), now);
  return ['Today', 'Tomorrow'].includes(day) ? `Refill ${day.toLowerCase()}` : `Refill on ${day}`;
}

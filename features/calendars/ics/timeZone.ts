import { DAY_MS } from './wallTime';

export type TimeZone = {
  /** Returns the zone's offset at `instant`, in milliseconds east of UTC. */
  getOffset: (instant: number) => number;
};

export function createFixedZone(offset: number): TimeZone {
  return { getOffset: () => offset };
}

export function convertToWallTime(instant: number, zone: TimeZone): number {
  return instant + zone.getOffset(instant);
}

/**
 * Follows RFC 5545 3.3.5: a wall time that a DST change repeats is its first instant, and one that
 * the change skips uses the offset from before the change.
 */
export function convertToInstant(wallTime: number, zone: TimeZone): number {
  const offsetBefore = zone.getOffset(wallTime - DAY_MS);
  if (zone.getOffset(wallTime - offsetBefore) === offsetBefore) return wallTime - offsetBefore;

  const offsetAfter = zone.getOffset(wallTime + DAY_MS);
  const isSkipped = zone.getOffset(wallTime - offsetAfter) !== offsetAfter;
  return wallTime - (isSkipped ? offsetBefore : offsetAfter);
}

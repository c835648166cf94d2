import type { Row } from '@/lib/sync/entities';

export function isEntitled({ entitledUntil }: Row<'user'>, now: Date): boolean {
  return entitledUntil !== null && Date.parse(entitledUntil) > now.getTime();
}

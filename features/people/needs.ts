import type { Href } from 'expo-router';

/** Something open that concerns one person. The Family tab counts and lists these. */
export interface Need {
  key: string;
  kind: 'todo' | 'ride' | 'refill' | 'overlap';
  personId: string;
  scopeId: string;
  title: string;
  detail: string;
  /** In milliseconds. Null when it has no date. */
  dueTime: number | null;
  href: Href;
}

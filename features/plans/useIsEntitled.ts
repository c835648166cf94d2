import { useStore } from 'zustand';

import { useRuntime } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';

import { isEntitled } from './entitlement';

/** Whether the user has a paid plan or a seat in one. It follows the clock as well as the sync. */
export function useIsEntitled(): boolean {
  const profile = useProfile();
  return useStore(useRuntime().now, (now) => isEntitled(profile, now));
}

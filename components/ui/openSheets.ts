import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

/** The ids of the open sheets, topmost last. */
const openSheetIds = createStore<readonly string[]>(() => []);

export function useIsSheetOpen(): boolean {
  return useStore(openSheetIds, (ids) => ids.length > 0);
}

/** Counts the calling sheet as open while `isOpen`, and returns whether it is the topmost one. */
export function useSheetRegistration(isOpen: boolean): { isTopmost: boolean } {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    openSheetIds.setState((ids) => [...ids, id], true);
    return () => openSheetIds.setState((ids) => ids.filter((openId) => openId !== id), true);
  }, [id, isOpen]);
  return { isTopmost: useStore(openSheetIds, (ids) => ids.at(-1) === id) };
}

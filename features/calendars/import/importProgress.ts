import { createStore, useStore } from 'zustand';

/** The progress, from 0 to 1, of each running import by source id. */
const progressStore = createStore<Record<string, number | undefined>>(() => ({}));

export function setImportProgress(sourceId: string, fraction: number | undefined): void {
  progressStore.setState({ [sourceId]: fraction });
}

/** Undefined while this phone is not importing the source. */
export function useImportProgress(sourceId: string): number | undefined {
  return useStore(progressStore, (fractions) => fractions[sourceId]);
}

import { createStore } from 'zustand/vanilla';

import { getUserMessage } from './api/errors';
import type { Edit } from './sync/edits';
import type { SyncEngine } from './sync/SyncEngine';

export const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  onUndo?(): unknown;
  /** Called when the toast expires or is replaced, unless it was undone. */
  onExpire?(): void;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  expireToast();
  toastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error) });
}

export function expireToast(): void {
  const { toast } = toastStore.getState();
  toastStore.setState({ toast: null });
  toast?.onExpire?.();
}

export async function undoToast(): Promise<void> {
  const { toast } = toastStore.getState();
  toastStore.setState({ toast: null });
  await toast?.onUndo?.();
}

/** Shows `edits`, normally deletes, at once, and sends them when the offer to undo expires. */
export async function enqueueWithUndo(
  sync: SyncEngine,
  message: string,
  ...edits: Edit[]
): Promise<void> {
  const heldEdits = await sync.enqueueHeld(...edits);
  showToast({ message, onUndo: heldEdits.cancel, onExpire: heldEdits.release });
}

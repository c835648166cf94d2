import { useRef, useState } from 'react';

import { showErrorToast } from './toast';

export type PressHandler = () => unknown;

/** Ignores presses while the promise of `onPress` is pending, and shows its failure in a toast. */
export function useAsyncPress(onPress: PressHandler | undefined): {
  isBusy: boolean;
  handlePress: () => Promise<void>;
} {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;
    try {
      const result = onPress?.();
      if (!(result instanceof Promise)) return;
      isRunning.current = true;
      setIsBusy(true);
      await result;
    } catch (error) {
      showErrorToast(error);
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, handlePress };
}

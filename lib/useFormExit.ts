import { useRef } from 'react';

import { goBack } from '@/lib/navigation';

interface FormExit {
  /** For `DiscardGuard`. */
  hasSaved(): boolean;
  /** Leaves a form that has saved, by default to the previous screen, without being asked. */
  exitForm(navigate?: () => void): void;
}

export function useFormExit(): FormExit {
  const isSaved = useRef(false);
  return {
    hasSaved: () => isSaved.current,
    exitForm(navigate = goBack) {
      isSaved.current = true;
      navigate();
    },
  };
}

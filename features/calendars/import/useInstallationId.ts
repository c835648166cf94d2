import { useEffect, useState } from 'react';

import { useServices } from '@/lib/runtime';
import { showErrorToast } from '@/lib/toast';

import { getInstallationId } from './getInstallationId';

/** Null until it has been read. */
export function useInstallationId(): string | null {
  const { secureStore } = useServices();
  const [installationId, setInstallationId] = useState<string | null>(null);
  useEffect(() => {
    getInstallationId(secureStore).then(setInstallationId, showErrorToast);
  }, [secureStore]);
  return installationId;
}

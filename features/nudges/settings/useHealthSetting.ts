import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';

import { readIsHealthEnabled, writeIsHealthEnabled } from '../health/healthSetting';

interface HealthSetting {
  /** False if the phone has no health store. */
  isAvailable: boolean;
  isEnabled: boolean;
  /** Turning it on asks for permission first. Resolves to the new value of `isEnabled`. */
  setEnabled(isEnabled: boolean): Promise<boolean>;
}

export function useHealthSetting(): HealthSetting {
  const { health } = useServices();
  const { storage } = useSession();
  const { data, refetch } = useQuery({
    queryKey: ['healthSetting'],
    queryFn: async () => ({
      isAvailable: await health.isAvailable(),
      isEnabled: await readIsHealthEnabled(storage),
    }),
  });

  async function setEnabled(isRequested: boolean): Promise<boolean> {
    const isEnabled = isRequested && (await health.requestPermission()) === 'granted';
    await writeIsHealthEnabled(storage, isEnabled);
    await refetch();
    return isEnabled;
  }

  return { isAvailable: true, isEnabled: false, ...data, setEnabled };
}

import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { followDeviceSettings } from './followDeviceSettings';

/** Keeps the profile's time zone, locale and clock format in step with the phone. */
export function useDeviceProfileSync(): void {
  const { localization } = useServices();
  const session = useSession();
  useForegroundEffect(() => {
    // After a storage failure the change is still unrecorded, so the next foreground retries it.
    followDeviceSettings(session, localization.getPreferences()).catch(() => undefined);
  });
}

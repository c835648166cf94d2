import { useCalendarRefresh } from '@/features/calendars/useCalendarRefresh';
import { useStoreReceiptSync } from '@/features/plans/useStoreReceiptSync';
import { useDeviceProfileSync } from '@/features/settings/useDeviceProfileSync';
import { useNudgeDelivery } from '@/features/today/nudges/useNudgeDelivery';

/** The work that features do for as long as someone is signed in, whichever screen is open. */
export function SessionEffects(): null {
  useNudgeDelivery();
  useStoreReceiptSync();
  useCalendarRefresh();
  useDeviceProfileSync();
  return null;
}

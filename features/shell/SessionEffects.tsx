import { useCalendarRefresh } from '@/features/calendars/useCalendarRefresh';
import { useStoreReceiptSync } from '@/features/plans/useStoreReceiptSync';
import { useNudgeDelivery } from '@/features/today/nudges/useNudgeDelivery';

/** The work that features do for as long as someone is signed in, whichever screen is open. */
export function SessionEffects(): null {
  useNudgeDelivery();
  useStoreReceiptSync();
  useCalendarRefresh();
  return null;
}

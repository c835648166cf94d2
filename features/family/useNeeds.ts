import { useOverlapNeeds } from '@/features/calendars/agenda/useOverlapNeeds';
import { useCareNeeds } from '@/features/care/useCareNeeds';
import { useDrives } from '@/features/carpools/useDrives';
import { useRideNeeds } from '@/features/carpools/useRideNeeds';
import { useChecklistNeeds } from '@/features/checklists/useChecklistNeeds';
import type { Need } from '@/features/people/needs';
import { useTaskNeeds } from '@/features/tasks/useTaskNeeds';

/** What every feature reports as open, in no particular order. */
export function useNeeds(): Need[] {
  return [
    useRideNeeds(),
    useOverlapNeeds(useDrives()),
    useCareNeeds(),
    useTaskNeeds(),
    useChecklistNeeds(),
  ].flat();
}

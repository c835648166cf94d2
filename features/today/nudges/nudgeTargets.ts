import { refillNudgeTarget } from '@/features/care/refillNudgeTarget';
import { legNudgeTarget } from '@/features/carpools/legNudgeTarget';
import { itemNudgeTarget } from '@/features/checklists/itemNudgeTarget';
import type { NudgeTarget } from '@/features/nudges/NudgeTarget';
import { taskNudgeTarget } from '@/features/tasks/taskNudgeTarget';

export const NUDGE_TARGETS: readonly NudgeTarget[] = [
  taskNudgeTarget,
  itemNudgeTarget,
  legNudgeTarget,
  refillNudgeTarget,
];

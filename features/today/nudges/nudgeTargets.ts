import type { NudgeTarget } from '@/features/nudges/NudgeTarget';
import { taskNudgeTarget } from '@/features/tasks/taskNudgeTarget';

export const NUDGE_TARGETS: readonly NudgeTarget[] = [taskNudgeTarget];

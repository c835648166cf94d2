import { createReconciler } from '@/features/nudges/delivery/createReconciler';
import { listFitnessTargets } from '@/features/tasks/taskNudgeTarget';

import { NUDGE_TARGETS } from './nudgeTargets';

/** Makes the phone's notifications match the signed-in account's nudges. It uses no network. */
export const reconcileNudges = createReconciler({ targets: NUDGE_TARGETS, listFitnessTargets });

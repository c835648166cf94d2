import { useState, type ReactElement } from 'react';

import { SnoozeSheet } from '@/features/nudges/SnoozeSheet';
import { useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import type { Task } from './task';
import { snoozeTask } from './taskActions';

/** Render `snoozeSheet` once, outside any row that a snooze can unmount. */
export function useTaskSnooze(): {
  openSnoozeSheet(task: Task): void;
  snoozeSheet: ReactElement | null;
} {
  const sync = useSync();
  const { clock } = useServices();
  const [sheet, setSheet] = useState<{ task: Task; isOpen: boolean } | null>(null);

  return {
    openSnoozeSheet: (task) => setSheet({ task, isOpen: true }),
    snoozeSheet: sheet && (
      <SnoozeSheet
        isOpen={sheet.isOpen}
        title={sheet.task.title}
        dueAt={sheet.task.dueAt}
        onSnooze={(until) => snoozeTask(sync, sheet.task, until, clock.getNow())}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    ),
  };
}

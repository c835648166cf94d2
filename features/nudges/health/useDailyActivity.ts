import { useEffect, useState } from 'react';

import { useNow, useServices } from '@/lib/runtime';
import type { DailyActivity } from '@/services/health/HealthService';

/** Today's activity, or null before the first read. It is not a query, since those are persisted. */
export function useDailyActivity(): DailyActivity | null {
  const { health } = useServices();
  const now = useNow();
  const [activity, setActivity] = useState<DailyActivity | null>(null);

  useEffect(() => {
    void health.readDailyActivity(now).then(setActivity);
  }, [health, now]);
  return activity;
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { MissingScreen, Screen, Skeleton } from '@/components/ui';
import { useRow, useSync } from '@/lib/sync/hooks';

import { getCarpoolHref } from './rides';

/** Notifications and emails name a leg, which is shown on its carpool's or shuttle's screen. */
export function LegRedirect(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sync = useSync();
  const carpool = useRow('carpool', useRow('leg', id)?.carpoolId);
  const [hasTriedSync, setHasTriedSync] = useState(false);

  // An email can name a leg that is newer than the replica.
  useEffect(() => {
    void sync.synchronize().then(() => setHasTriedSync(true));
  }, [sync]);

  if (carpool) return <Redirect href={getCarpoolHref(carpool)} />;
  if (hasTriedSync) return <MissingScreen noun="ride" />;
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}

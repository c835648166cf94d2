import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/ui';
import { useRow } from '@/lib/sync/hooks';

import { getCarpoolHref } from './rides';

/** Notifications and emails name a leg, which is shown on its carpool's or shuttle's screen. */
export function LegRedirect(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const carpool = useRow('carpool', useRow('leg', id)?.carpoolId);
  return carpool ? <Redirect href={getCarpoolHref(carpool)} /> : <MissingScreen noun="ride" />;
}

import { useState, type ReactElement } from 'react';

import { Screen, ScreenTitle } from '@/components/ui';
import { useIsEntitled } from '@/features/plans/useIsEntitled';

import { UpgradePanel } from './UpgradePanel';

/** Offers a plan in place of a form. A lapse does not close an open form, so no input is lost. */
export function EntitlementGate({ children }: { children: ReactElement }): ReactElement {
  const isEntitled = useIsEntitled();
  const [hasBeenEntitled, setHasBeenEntitled] = useState(isEntitled);
  if (isEntitled && !hasBeenEntitled) setHasBeenEntitled(true);

  if (hasBeenEntitled) return children;
  return (
    <Screen>
      <ScreenTitle title="Refills and shuttles" />
      <UpgradePanel hasRecords={false} />
    </Screen>
  );
}

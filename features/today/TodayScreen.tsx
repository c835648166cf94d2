import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { HouseIllustration, Screen, ScreenTitle } from '@/components/ui';
import { useProfile } from '@/lib/sync/hooks';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle title={`Hi, ${useProfile().displayName}`} />
      <OfflineBanner />
      <HouseIllustration width={240} />
    </Screen>
  );
}

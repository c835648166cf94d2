import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  return <MissingScreen noun="page" />;
}

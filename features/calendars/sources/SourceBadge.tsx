import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui';

import { SOURCE_ICONS, type Source } from './sourceAppearance';

export function SourceBadge({ source }: { source: Pick<Source, 'icon' | 'color'> }): ReactElement {
  return <IconBadge icon={SOURCE_ICONS[source.icon].name} sourceColor={source.color} />;
}

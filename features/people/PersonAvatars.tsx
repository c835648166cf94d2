import type { ComponentProps, ReactElement } from 'react';

import { AvatarStack } from '@/components/ui';

import { findPeople } from './people';
import { usePeople } from './usePeople';

interface PersonAvatarsProps extends Omit<ComponentProps<typeof AvatarStack>, 'people'> {
  personIds: readonly string[];
}

export function PersonAvatars({ personIds, ...stackProps }: PersonAvatarsProps): ReactElement {
  return <AvatarStack people={findPeople(usePeople(), personIds)} {...stackProps} />;
}

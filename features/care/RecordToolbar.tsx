import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';

interface RecordToolbarProps {
  editHref: Href;
  onOpenMenu(): void;
}

/** The top bar of a refill or a shuttle. */
export function RecordToolbar({ editHref, onOpenMenu }: RecordToolbarProps): ReactElement {
  return (
    <>
      <IconButton icon="create-outline" label="Edit" onPress={() => router.push(editHref)} />
      <IconButton icon="ellipsis-horizontal" label="More" onPress={onOpenMenu} />
    </>
  );
}

import type { ReactElement } from 'react';

import { goBack } from '@/lib/navigation';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown in place of a record that was deleted or unshared. `noun` is in the user's words. */
export function MissingScreen({ noun }: { noun: string }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="leaf-outline"
        title={`This ${noun} isn’t here`}
        message="It may have been removed, or it’s no longer shared with you."
      >
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

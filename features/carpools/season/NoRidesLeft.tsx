import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { goBack } from '@/lib/navigation';

/** Replaces a season's list once none of its rides needs a decision. */
export function NoRidesLeft(props: { title: string; message: string }): ReactElement {
  return (
    <Screen>
      <EmptyState icon="checkmark-done-outline" {...props}>
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

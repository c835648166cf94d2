import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { Text } from '@/components/ui';

/** Goes in the footer of a long form, whose invalid field can be scrolled out of view. */
export function FormErrorHint({ errors }: { errors: FieldErrors }): ReactElement | null {
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="secondary" color="tint-pink-foreground" className="text-center">
      Check the marked field above.
    </Text>
  );
}

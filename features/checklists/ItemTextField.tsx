import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui';

/** Wraps long text, while Return still submits. */
export function ItemTextField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField label="Item" multiline submitBehavior="submit" returnKeyType="done" {...props} />
  );
}

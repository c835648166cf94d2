import { useState, type ReactElement } from 'react';

import { Button, Sheet, TextField, type SheetProps } from '@/components/ui';
import { useAsyncPress } from '@/lib/useAsyncPress';

import { describeInvalidText, normalizeText } from './itemText';

interface TitleSheetProps extends Omit<SheetProps, 'children'> {
  initialTitle?: string;
  submitLabel: string;
  /** The sheet closes once this has succeeded. */
  onSubmit(title: string): Promise<void>;
}

/** Asks for the title of a checklist. */
export function TitleSheet(props: TitleSheetProps): ReactElement {
  const { isOpen, onClose, title, subtitle } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <TitleForm {...props} />
    </Sheet>
  );
}

function TitleForm({
  initialTitle = '',
  submitLabel,
  onSubmit,
  onClose,
}: TitleSheetProps): ReactElement {
  const [text, setText] = useState(initialTitle);
  const [error, setError] = useState<string | null>(null);
  const { isBusy, handlePress: submitTitle } = useAsyncPress(async () => {
    const message = describeInvalidText(text, 'Give the list a name.');
    setError(message);
    if (message) return;
    await onSubmit(normalizeText(text));
    onClose();
  });

  return (
    <>
      <TextField
        label="List name"
        placeholder="Groceries, packing, gift ideas"
        autoFocus
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitTitle}
      />
      <Button size="large" label={submitLabel} isBusy={isBusy} onPress={submitTitle} />
    </>
  );
}

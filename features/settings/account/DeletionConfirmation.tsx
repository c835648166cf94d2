import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text, TextField } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';

const CONFIRMATION_WORD = 'delete';

interface DeletionConfirmationProps {
  email: string;
  onConfirm(): Promise<void>;
  onCancel(): void;
}

/** The content of the last sheet before deletion. */
export function DeletionConfirmation({
  email,
  onConfirm,
  onCancel,
}: DeletionConfirmationProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  return (
    <>
      <Text color="foreground-muted">
        The account for {email} is deleted right away. We can’t bring it back.
      </Text>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        error={error}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View className="gap-2">
        <Button
          size="large"
          variant="destructive"
          label="Delete for good"
          isDisabled={text.trim().toLowerCase() !== CONFIRMATION_WORD}
          onPress={() => onConfirm().catch((failure) => setError(getUserMessage(failure)))}
        />
        <Button size="large" variant="secondary" label="Keep my account" onPress={onCancel} />
      </View>
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PressHandler } from '@/lib/useAsyncPress';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes once this has succeeded. */
  onConfirm: PressHandler;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = true,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="foreground-muted">{message}</Text>
      {children}
      <View className="gap-2">
        <Button
          size="large"
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={confirmAndClose}
        />
        <Button size="large" variant="secondary" label={cancelLabel} onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}

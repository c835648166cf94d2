import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useAsyncPress } from '@/lib/useAsyncPress';

import type { ButtonProps } from './Button';
import { Text } from './Text';

type TextButtonProps = Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;

/** A word-sized action beside a heading or in a row. Its 44-point target takes no extra height. */
export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
}: TextButtonProps): ReactElement {
  const { isBusy, handlePress } = useAsyncPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={handlePress}
      className="-my-2 min-h-11 min-w-11 items-end justify-center active:opacity-60"
    >
      <Text variant="button" color={isBusy ? 'foreground-muted' : 'primary'}>
        {label}
      </Text>
    </Pressable>
  );
}

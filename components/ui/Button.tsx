import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './useColors';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'primary-foreground' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  /** The secondary button on a tinted card. */
  surface: { className: 'bg-surface', color: 'foreground' },
  ghost: { className: '', color: 'primary' },
  destructive: { className: 'bg-tint-pink', color: 'tint-pink-foreground' },
  black: { className: 'bg-black-button', color: 'black-button-foreground' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  /** Names the target when `label` alone is ambiguous, as in a list. It should contain `label`. */
  accessibilityLabel?: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const press = useAsyncPress(onPress);
  const colors = useColors();
  const isWorking = isBusy || press.isBusy;
  const appearance = isDisabled
    ? ({ className: 'bg-surface-inset', color: 'foreground-muted' } as const)
    : VARIANTS[variant];
  const sizeClassName = size === 'large' ? 'min-h-[54px] px-6' : 'min-h-11 px-4';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isWorking}
      disabled={isDisabled || isBusy}
      onPress={press.handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${sizeClassName} ${appearance.className} ${className}`}
    >
      {isWorking ? (
        <ActivityIndicator aria-hidden size={18} color={colors[appearance.color]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={appearance.color} />
      )}
      <Text
        variant={size === 'large' ? 'strong' : 'button'}
        color={appearance.color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tint } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { TINT_BACKGROUNDS } from './tints';

interface CardProps {
  tint?: Tint;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: PressHandler;
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
}

export function Card({
  tint,
  onPress,
  accessibilityLabel,
  className = '',
  children,
}: CardProps): ReactElement {
  const { handlePress } = useAsyncPress(onPress);
  const background = tint ? TINT_BACKGROUNDS[tint] : 'border border-border bg-surface';
  const cardClassName = `gap-3 rounded-card p-4 ${background} ${className}`;

  if (!onPress) return <View className={cardClassName}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className={`${cardClassName} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { Icon, type IconName } from './Icon';
import { useColors } from './useColors';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  variant?: 'outlined' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
}: IconButtonProps): ReactElement {
  const { isBusy, handlePress } = useAsyncPress(onPress);
  const colors = useColors();
  const isOutlined = variant === 'outlined';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isOutlined ? 'border border-border bg-surface' : ''}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={colors['foreground-muted']} />
      ) : (
        <Icon name={icon} color={isOutlined ? 'foreground' : 'foreground-muted'} />
      )}
    </Pressable>
  );
}

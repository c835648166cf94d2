import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getTintForeground, TINT_BACKGROUNDS } from './tints';

interface BadgeProps {
  label: string;
  /** Omit it for a neutral badge. */
  tint?: Tint;
  icon?: IconName;
}

/** A small status pill. */
export function Badge({ label, tint, icon }: BadgeProps): ReactElement {
  const color = tint ? getTintForeground(tint) : 'foreground-muted';
  const background = tint ? TINT_BACKGROUNDS[tint] : 'bg-surface-inset';
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${background}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { getTintForeground, TINT_BACKGROUNDS } from './tints';
import { useIsLargeText } from './useIsLargeText';

interface IconBadgeProps {
  icon: IconName;
  tint?: Tint;
  /** On a tinted card, the badge takes the surface color instead of the tint. */
  isOnTint?: boolean;
  /** A calendar source's color, which replaces the tint. */
  sourceColor?: string;
}

const BADGE_CLASS_NAME = 'h-10 w-10 items-center justify-center rounded-badge';

/** Without `sourceColor` it is decorative, and gives up its width to large text. */
export function IconBadge({
  icon,
  tint = 'green',
  isOnTint,
  sourceColor,
}: IconBadgeProps): ReactElement | null {
  const isLargeText = useIsLargeText();
  if (sourceColor) {
    return (
      <View className={BADGE_CLASS_NAME} style={{ backgroundColor: sourceColor }}>
        <Icon name={icon} color="on-source" />
      </View>
    );
  }
  if (isLargeText) return null;
  return (
    <View className={`${BADGE_CLASS_NAME} ${isOnTint ? 'bg-surface' : TINT_BACKGROUNDS[tint]}`}>
      <Icon name={icon} color={getTintForeground(tint)} />
    </View>
  );
}

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/theme';

import { useColors } from './useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getTintForeground, TINT_BACKGROUNDS } from './tints';

interface EmptyStateProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message: string;
  /** The way on: one `Button`. */
  children?: ReactNode;
}

/** Also the error state, with the cause as `message`. */
export function EmptyState({
  icon,
  tint = 'green',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-5 px-4 py-8">
      <View
        className={`h-32 w-32 items-center justify-center rounded-full ${TINT_BACKGROUNDS[tint]}`}
      >
        <View className="absolute -right-1 top-3 h-2 w-2 rounded-full bg-tint-yellow-foreground opacity-30" />
        <View className="absolute -left-3 top-10 h-1.5 w-1.5 rounded-full bg-tint-yellow-foreground opacity-30" />
        <View className="h-[72px] w-[72px] items-center justify-center rounded-card bg-surface">
          <Icon name={icon} size={34} color={getTintForeground(tint)} />
        </View>
      </View>
      <View className="items-center gap-1">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        <Text color="foreground-muted" className="max-w-[300px] text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

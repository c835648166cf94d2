import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './screenReader';
import { Text } from './Text';
import { getTintForeground, TINT_BACKGROUNDS } from './tints';
import { useIsLargeText } from './useIsLargeText';

interface NoticeProps {
  tint: Tint;
  icon: IconName;
  /** A few bold words before the message. */
  lead?: string;
  message: string;
  /** A `TextButton`. */
  action?: ReactNode;
  role?: 'status' | 'alert';
}

/** One quiet tinted line. */
export function Notice({
  tint,
  icon,
  lead,
  message,
  action,
  role = 'status',
}: NoticeProps): ReactElement {
  const color = getTintForeground(tint);
  const isLargeText = useIsLargeText();
  useAnnouncement(role === 'alert' ? message : null);
  return (
    <View
      role={role}
      aria-live={role === 'status' ? 'polite' : undefined}
      className={`flex-row items-center gap-2.5 rounded-field px-3.5 py-2.5 ${TINT_BACKGROUNDS[tint]} ${isLargeText ? 'flex-wrap' : ''}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondary" color={color} className="flex-1">
        {lead ? (
          <Text variant="secondaryStrong" color={color}>
            {lead}{' '}
          </Text>
        ) : null}
        {message}
      </Text>
      {action && isLargeText ? <View className="w-full">{action}</View> : action}
    </View>
  );
}

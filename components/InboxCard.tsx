import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tint } from '@/constants/theme';

import { ButtonRow, Card, getTintForeground, IconBadge, Text, type IconName } from './ui';

/** One decision for Today's inbox. */
export interface InboxItem {
  key: string;
  /** Orders the items of one feature, in milliseconds. */
  sortTime: number;
  /** A `tile` shares its row with another tile. */
  layout: 'wide' | 'tile';
  card: ReactElement;
}

interface InboxCardProps {
  tint: Tint;
  /** Wide cards have an icon; tiles do not. */
  icon?: IconName;
  label: string;
  title: string;
  detail: string;
  /** Avatars at the top right of a wide card. */
  accessory?: ReactNode;
  /** Opens the item's screen. */
  onPress?(): void;
  /** One or two buttons. */
  children: ReactNode;
}

export function InboxCard({
  tint,
  icon,
  label,
  title,
  detail,
  accessory,
  onPress,
  children,
}: InboxCardProps): ReactElement {
  return (
    <Card tint={tint} className="grow justify-between">
      <Pressable
        role={onPress && 'button'}
        onPress={onPress}
        className={`active:opacity-60 ${icon ? 'gap-2' : ''}`}
      >
        <View className="flex-row items-center gap-3">
          {icon && <IconBadge icon={icon} tint={tint} isOnTint />}
          <View className={`flex-1 ${icon ? '' : 'gap-1'}`}>
            <Text variant="label" color={getTintForeground(tint)}>
              {label}
            </Text>
            <Text variant={icon ? 'cardTitle' : 'strong'} numberOfLines={3}>
              {title}
            </Text>
          </View>
          {accessory}
        </View>
        <Text variant="secondary">{detail}</Text>
      </Pressable>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

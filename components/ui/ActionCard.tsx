import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/theme';
import type { PressHandler } from '@/lib/useAsyncPress';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface ActionCardProps {
  icon: IconName;
  tint: Tint;
  title: string;
  description?: string;
  /** `row` is full width, with a chevron. `tile` and `compact` go in a `TileGrid`. */
  layout?: 'row' | 'tile' | 'compact';
  onPress: PressHandler;
}

/** A tinted card that starts something. */
export function ActionCard({
  icon,
  tint,
  title,
  description,
  layout = 'row',
  onPress,
}: ActionCardProps): ReactElement {
  const isTile = layout === 'tile';
  return (
    <Card
      tint={tint}
      onPress={onPress}
      className={isTile ? 'grow' : `flex-row items-center ${layout === 'compact' ? 'grow' : ''}`}
    >
      <IconBadge icon={icon} tint={tint} isOnTint />
      <View className={isTile ? '' : 'flex-1'}>
        <Text variant="strong">{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {layout === 'row' && <Icon name="chevron-forward" size={18} color="foreground-muted" />}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: PressHandler;
}

/** One of a few exclusive choices, each with room for a sentence. */
export function OptionCard({
  title,
  description,
  icon,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const { handlePress } = useAsyncPress(onPress);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      className={`flex-row items-center gap-3 rounded-card border-[1.5px] bg-surface p-4 active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'}`}
    >
      {icon && <IconBadge icon={icon} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={30}
        color={isSelected ? 'primary' : 'control-border'}
      />
    </Pressable>
  );
}

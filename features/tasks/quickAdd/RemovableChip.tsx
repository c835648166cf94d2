import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getTintForeground, Icon, Text, TINT_BACKGROUNDS, type IconName } from '@/components/ui';
import type { Tint } from '@/constants/theme';

interface RemovableChipProps {
  icon: IconName;
  tint: Tint;
  label: string;
  onRemove(): void;
}

export function RemovableChip({ icon, tint, label, onRemove }: RemovableChipProps): ReactElement {
  const color = getTintForeground(tint);
  return (
    <Pressable
      role="button"
      aria-label={`Remove ${label}`}
      onPress={onRemove}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`flex-row items-center gap-1 rounded-full py-1.5 pl-2 pr-1.5 ${TINT_BACKGROUNDS[tint]}`}
      >
        <Icon name={icon} size={13} color={color} />
        <Text variant="captionStrong" color={color} className="shrink">
          {label}
        </Text>
        <Icon name="close" size={13} color={color} />
      </View>
    </Pressable>
  );
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';
import { useAsyncPress } from '@/lib/useAsyncPress';

import { Icon } from './Icon';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): unknown;
}

/** A round tick box, offset so that the circle aligns with the left edge of a row. */
export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const { handlePress } = useAsyncPress(() => {
    if (!isChecked) impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    return onChange(!isChecked);
  });
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      className="-ml-2 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className="h-7 w-7">
        <View className="h-7 w-7 rounded-full border-2 border-control-border" />
        <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
            <Icon name="checkmark" size={18} color="primary-foreground" />
          </View>
        </Animated.View>
      </View>
    </Pressable>
  );
}

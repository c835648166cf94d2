import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';
import { useAsyncPress } from '@/lib/useAsyncPress';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const { handlePress } = useAsyncPress(() => onChange(!isOn));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      className="h-11 justify-center pl-2 active:opacity-70"
    >
      <View className={`w-[51px] rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-control-border'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-[27px] w-[27px] rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

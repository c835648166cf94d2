import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const LEADING_TABS: Tab[] = [
  { routeName: 'index', label: 'Today', icon: 'sunny-outline', activeIcon: 'sunny' },
  { routeName: 'organize', label: 'Organize', icon: 'checkbox-outline', activeIcon: 'checkbox' },
];
const TRAILING_TABS: Tab[] = [
  { routeName: 'family', label: 'Family', icon: 'people-outline', activeIcon: 'people' },
  { routeName: 'care', label: 'Care', icon: 'heart-outline', activeIcon: 'heart' },
];

interface TabBarProps extends BottomTabBarProps {
  onAddPress(): void;
}

export function TabBar({ state, navigation, insets, onAddPress }: TabBarProps): ReactElement {
  function renderTab({ routeName, label, icon, activeIcon }: Tab): ReactElement {
    const isActive = state.routes[state.index]?.name === routeName;
    const color = isActive ? 'primary' : 'foreground-muted';
    return (
      <Pressable
        key={routeName}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(routeName)}
        className="min-h-12 flex-1 items-center justify-center gap-0.5 active:opacity-60"
      >
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        <Text
          variant={isActive ? 'captionStrong' : 'caption'}
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      className="flex-row items-center border-t border-border bg-background px-2 pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View role="tablist" className="flex-[2] flex-row">
        {LEADING_TABS.map(renderTab)}
      </View>
      <View className="flex-1 items-center">
        <Pressable
          role="button"
          aria-label="Add something"
          onPress={onAddPress}
          className="h-12 w-12 items-center justify-center rounded-full bg-primary active:opacity-70"
        >
          <Icon name="add" size={26} color="primary-foreground" />
        </Pressable>
      </View>
      <View role="tablist" className="flex-[2] flex-row">
        {TRAILING_TABS.map(renderTab)}
      </View>
    </View>
  );
}

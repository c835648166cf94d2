import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  onPress: PressHandler;
  className?: string;
}

export function Chip({
  label,
  isSelected = false,
  role = 'button',
  onPress,
  className = '',
}: ChipProps): ReactElement {
  const { handlePress } = useAsyncPress(onPress);
  const colors = isSelected ? 'border-foreground bg-foreground' : 'border-border bg-surface';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={handlePress}
      className={`min-h-11 items-center justify-center rounded-full border px-4 py-2 active:opacity-70 ${colors} ${className}`}
    >
      <Text
        variant="rowTitle"
        color={isSelected ? 'background' : 'foreground-muted'}
        style={{ fontSize: 15 }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): unknown;
  /** `scroll` runs to the screen's edges; `fill` gives equal widths. */
  layout?: 'wrap' | 'scroll' | 'fill';
  role?: 'radio' | 'tab';
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
  role = 'radio',
}: ChoiceChipsProps<Value>): ReactElement {
  const group = (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`flex-row gap-2 ${layout === 'wrap' ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={layout === 'fill' ? 'flex-1' : ''}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter grow-0"
      contentContainerClassName="px-gutter"
    >
      {group}
    </ScrollView>
  );
}

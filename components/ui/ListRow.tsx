import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorToken;
  /** Decoration inside the pressable area, such as an avatar or a badge. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own beside the pressable area, such as a checkbox or a switch. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a choice, with a tick while it is selected. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  onPress?: PressHandler;
  accessibilityLabel?: string;
}

const CONTENT_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, selection, onPress } = props;
  const { handlePress } = useAsyncPress(onPress);

  const content = (
    <>
      {props.leading}
      <View className="flex-1">
        <Text variant="rowTitle" color={props.titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {props.trailing}
      {selection?.isSelected && <Icon name="checkmark-circle" size={28} color="primary" />}
      {props.hasChevron && <Icon name="chevron-forward" size={18} color="foreground-muted" />}
    </>
  );

  return (
    <View className="flex-row items-center gap-1">
      {props.leadingControl}
      {onPress ? (
        <Pressable
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isSelected}
          aria-label={props.accessibilityLabel}
          onPress={handlePress}
          className={`${CONTENT_CLASS_NAME} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {props.trailingControl}
    </View>
  );
}

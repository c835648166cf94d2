import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** Text that the full title size would spread over many lines, or break inside a word. */
const LONG_TITLE_PATTERN = /.{33}|\S{14}/;

interface ScreenTitleProps {
  title: string;
  /** A plain line above the title, as on the tabs. */
  overline?: string;
  /** An uppercase line above the title, as on detail screens. */
  label?: string;
  subtitle?: string;
  /** Buttons or avatars at the right. */
  accessory?: ReactNode;
}

export function ScreenTitle({
  title,
  overline,
  label,
  subtitle,
  accessory,
}: ScreenTitleProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-row items-center gap-2 ${isLargeText ? 'flex-wrap' : ''}`}>
      <View className={`flex-1 ${isLargeText ? 'min-w-[170px]' : ''}`}>
        {overline ? <Text variant="secondary">{overline}</Text> : null}
        {label ? <Text variant="label">{label}</Text> : null}
        <Text variant={LONG_TITLE_PATTERN.test(title) ? 'longTitle' : 'title'}>{title}</Text>
        {subtitle ? <Text color="foreground-muted">{subtitle}</Text> : null}
      </View>
      {accessory}
    </View>
  );
}

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ScreenProps } from './Screen';
import { ScreenFrame, useScrollProps } from './ScreenFrame';

type ListScreenProps<Item> = Omit<ScreenProps, 'children'> &
  Omit<FlashListProps<Item>, 'onRefresh'>;

/** FlashList throws if a late layout event reaches a handler whose index has left the data. */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  });
  return <View {...viewProps} onLayout={(event) => latestOnLayout.current?.(event)} />;
}

/** A screen whose content is one virtualized list. Its title goes in `ListHeaderComponent`. */
export function ListScreen<Item>({
  onBack,
  topBar,
  footer,
  onRefresh,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScreenFrame onBack={onBack} topBar={topBar} footer={footer}>
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        {...scrollProps}
        {...listProps}
      />
    </ScreenFrame>
  );
}

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { ScreenProps } from './Screen';
import { ScreenFrame, useScrollProps } from './ScreenFrame';

type ListScreenProps<Item> = Omit<ScreenProps, 'children'> &
  Omit<FlashListProps<Item>, 'onRefresh'>;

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
        maintainVisibleContentPosition={{ disabled: true }}
        {...scrollProps}
        {...listProps}
      />
    </ScreenFrame>
  );
}

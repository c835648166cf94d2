import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional label. */
export function RowGroup({ label, children }: RowGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {label && (
        <Text variant="label" role="heading" className="px-1">
          {label}
        </Text>
      )}
      <View className="rounded-card border border-border bg-surface px-4">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `RowGroup` card, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const top = isFirst ? 'rounded-t-card border-t' : '';
  const bottom = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-border bg-surface px-4 ${top} ${bottom}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

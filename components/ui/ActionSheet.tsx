import type { ReactElement } from 'react';

import type { PressHandler } from '@/lib/useAsyncPress';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Called after `onClose`, so it can open another sheet through the same state. */
  onPress: PressHandler;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** `false` entries are skipped, for conditional actions. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ icon, label, description, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              titleColor={isDestructive ? 'tint-pink-foreground' : undefined}
              leading={<IconBadge icon={icon} tint={isDestructive ? 'pink' : 'green'} />}
              onPress={() => {
                sheetProps.onClose();
                return onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}

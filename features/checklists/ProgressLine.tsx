import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

import type { Progress } from './checklist';
import { formatProgress } from './formatChecklist';

interface ProgressLineProps {
  progress: Progress;
  /** Follows the count. */
  children?: ReactNode;
}

export function ProgressLine({ progress, children }: ProgressLineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar
        label="Items done"
        fraction={progress.doneCount / progress.itemCount}
        className="flex-1"
      />
      <Text variant="secondary">{formatProgress(progress)}</Text>
      {children}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

import type { Progress } from './checklist';
import { formatProgress } from './formatChecklist';

export function ProgressLine({ progress }: { progress: Progress }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar
        label="Items done"
        fraction={progress.doneCount / progress.itemCount}
        className="flex-1"
      />
      <Text variant="secondary">{formatProgress(progress)}</Text>
    </View>
  );
}

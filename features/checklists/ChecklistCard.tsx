import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Icon, IconBadge, Text } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useRow } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { isComplete, type Checklist, type Progress } from './checklist';
import { formatAudience, formatDateRange, formatProgress } from './formatChecklist';
import { ProgressLine } from './ProgressLine';

interface ChecklistCardProps {
  checklist: Checklist;
  progress: Progress;
}

export function ChecklistCard({ checklist, progress }: ChecklistCardProps): ReactElement {
  const circle = useRow('circle', checklist.scopeId);
  const details = joinDetails(formatDateRange(checklist, useNow()), formatAudience(circle?.name));
  const assignedLabel = circle && progress.assignedCount > 0 && `${progress.assignedCount} for you`;
  return (
    <Card
      accessibilityLabel={`${checklist.title}, ${joinDetails(details, assignedLabel)}, ${formatProgress(progress)} done`}
      onPress={() => router.push(`/lists/${checklist.id}`)}
    >
      <View className="flex-row items-center gap-3">
        {isComplete(progress) ? (
          <IconBadge icon="checkmark-done-outline" tint="green" />
        ) : (
          <IconBadge
            icon={checklist.startDate ? 'calendar-outline' : 'list-outline'}
            tint="purple"
          />
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {checklist.title}
          </Text>
          <Text variant="secondary">{details}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
      </View>
      {progress.itemCount > 0 && (
        <ProgressLine progress={progress}>
          {assignedLabel && <Badge tint="blue" label={assignedLabel} />}
        </ProgressLine>
      )}
    </Card>
  );
}

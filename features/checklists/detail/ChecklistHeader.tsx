import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Card, IconBadge, ScreenTitle, Text } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useRow, useTableSelector } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import { countProgress, EMPTY_PROGRESS, filterItems, type Checklist } from '../checklist';
import { formatAudience, formatDateRange } from '../formatChecklist';
import { ProgressLine } from '../ProgressLine';

interface ChecklistHeaderProps {
  checklist: Checklist;
  isAllDone: boolean;
}

export function ChecklistHeader({ checklist, isAllDone }: ChecklistHeaderProps): ReactElement {
  const circle = useRow('circle', checklist.scopeId);
  const label = joinDetails(formatDateRange(checklist, useNow()), formatAudience(circle?.name));
  return (
    <View className={`gap-3 ${isAllDone ? '' : 'pb-4'}`}>
      <ScreenTitle label={label} title={checklist.title} />
      <LiveProgress checklistId={checklist.id} />
      <OfflineBanner />
      {isAllDone && (
        <Card tint="green" className="flex-row items-center">
          <IconBadge icon="sunny-outline" isOnTint />
          <View className="flex-1">
            <Text variant="cardTitle">All done</Text>
            <Text variant="secondary">Nothing left to remember here.</Text>
          </View>
        </Card>
      )}
    </View>
  );
}

function LiveProgress({ checklistId }: { checklistId: string }): ReactElement | null {
  const { userId } = useSession();
  const progress = useTableSelector(
    'checklistItem',
    (table) =>
      countProgress(filterItems(table, checklistId), userId).get(checklistId) ?? EMPTY_PROGRESS,
  );
  return progress.itemCount > 0 ? <ProgressLine progress={progress} /> : null;
}

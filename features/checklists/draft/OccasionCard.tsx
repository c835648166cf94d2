import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconBadge, Text } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { joinDetails } from '@/utils/text';

import { formatDateRange } from '../formatChecklist';
import type { Occasion } from './occasion';

interface OccasionCardProps {
  occasion: Occasion;
  /** Follows the dates. */
  detail: string;
  accessory?: ReactNode;
}

export function OccasionCard({ occasion, detail, accessory }: OccasionCardProps): ReactElement {
  const details = joinDetails(formatDateRange(occasion, useNow()), detail);
  return (
    <Card tint="purple" className="flex-row items-center">
      <IconBadge icon="sparkles-outline" tint="purple" isOnTint />
      <View className="flex-1">
        <Text variant="strong">{occasion.title}</Text>
        {details !== '' && <Text variant="secondary">{details}</Text>}
      </View>
      {accessory}
    </Card>
  );
}

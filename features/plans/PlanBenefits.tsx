import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

const BENEFITS = [
  'Unlimited AI assists',
  'Medication refills and care shuttles',
  'Covers you and five more people',
];

export function PlanBenefits(): ReactElement {
  return (
    <View className="gap-2">
      {BENEFITS.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2.5">
          <Icon name="checkmark-circle" size={18} color="primary" />
          <Text variant="secondary" color="foreground" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}

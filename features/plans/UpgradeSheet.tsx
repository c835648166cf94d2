import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Sheet, Text, type SheetProps } from '@/components/ui';

import { PlanBenefits } from './PlanBenefits';

const HEADINGS = {
  care: {
    title: 'Care comes with Household',
    subtitle: 'Add and update refills and shuttles, together with your family.',
  },
  assists: {
    title: 'Draft as often as you like',
    subtitle: 'Household has no monthly limit. Making a list yourself is always free.',
  },
};

interface UpgradeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The limit that the user has met. */
  reason: keyof typeof HEADINGS;
}

export function UpgradeSheet({ reason, isOpen, onClose }: UpgradeSheetProps): ReactElement {
  function openPlans(): void {
    onClose();
    router.push('/plans');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} {...HEADINGS[reason]}>
      <Card>
        <Text variant="label">In Household and Founders</Text>
        <PlanBenefits />
      </Card>
      <View className="gap-2">
        <Button size="large" label="See plans" onPress={openPlans} />
        <Button size="large" variant="secondary" label="Not now" onPress={onClose} />
      </View>
    </Sheet>
  );
}

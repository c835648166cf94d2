import type { ReactElement } from 'react';

import { Button, HouseIllustration, Notice, StepScreen } from '@/components/ui';
import { AddCalendarTiles } from '@/features/calendars/AddCalendarTiles';
import { useRows } from '@/lib/sync/hooks';
import { formatList } from '@/utils/text';

import type { OnboardingStepProps } from './OnboardingStepProps';

export function CalendarsStep({ progress, onDone }: OnboardingStepProps): ReactElement {
  const labels = useRows('calendarSource').map((source) => source.label);
  const hasSources = labels.length > 0;

  return (
    <StepScreen
      {...progress}
      title="Bring your calendars together"
      subtitle="Yours, the school’s, the team’s. Porchlight reads them and never changes them."
      footer={
        <Button
          size="large"
          variant={hasSources ? 'primary' : 'secondary'}
          label={hasSources ? 'Continue' : 'Skip for now'}
          onPress={onDone}
        />
      }
    >
      <HouseIllustration width={220} />
      {hasSources && (
        <Notice
          tint="green"
          icon="checkmark-circle-outline"
          lead="Added:"
          message={formatList(labels)}
        />
      )}
      <AddCalendarTiles />
    </StepScreen>
  );
}

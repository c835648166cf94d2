import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, HouseIllustration, Notice, StepScreen } from '@/components/ui';
import { AddCalendarTiles } from '@/features/calendars/AddCalendarTiles';
import { useRows } from '@/lib/sync/hooks';
import { formatList } from '@/utils/text';

import type { OnboardingStepProps } from './OnboardingStepProps';

/** On a shorter screen, the illustration would push a tile out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function CalendarsStep({ progress, onDone }: OnboardingStepProps): ReactElement {
  const labels = useRows('calendarSource').map((source) => source.label);
  const { height } = useWindowDimensions();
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
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <HouseIllustration width={220} />}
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

import { useState, type ReactElement } from 'react';

import { useHealthSetting } from '@/features/nudges/settings/useHealthSetting';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';

import { CalendarsStep } from './CalendarsStep';
import { HealthStep } from './HealthStep';
import { NameStep } from './NameStep';
import { NotificationsStep } from './NotificationsStep';

export function OnboardingScreen(): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  const { isAvailable: hasHealthStore } = useHealthSetting();
  const [stepIndex, setStepIndex] = useState(0);

  const steps = [NameStep, CalendarsStep, NotificationsStep];
  if (hasHealthStore) steps.push(HealthStep);
  const Step = steps[stepIndex] ?? NameStep;

  function finishStep(): unknown {
    if (stepIndex < steps.length - 1) return setStepIndex(stepIndex + 1);
    return sync.enqueue(buildUpdate('user', profile.id, { isOnboarded: true }));
  }

  return (
    <Step
      progress={{ stepIndex, stepCount: steps.length, onStepChange: setStepIndex, canExit: false }}
      onDone={finishStep}
    />
  );
}

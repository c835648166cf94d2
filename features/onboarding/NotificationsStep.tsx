import type { ReactElement } from 'react';

import { Button, Notice, StepScreen } from '@/components/ui';
import { NotificationPreview } from '@/features/nudges/settings/NotificationPreview';
import { NotificationsOffNotice } from '@/features/nudges/settings/NotificationsOffNotice';
import { ToneChoice } from '@/features/nudges/settings/ToneChoice';
import { useNotificationPermission } from '@/features/nudges/settings/useNotificationPermission';

import type { OnboardingStepProps } from './OnboardingStepProps';

export function NotificationsStep({ progress, onDone }: OnboardingStepProps): ReactElement {
  const { status = 'undetermined', request } = useNotificationPermission();

  async function requestPermission(): Promise<void> {
    if ((await request()) === 'granted') await onDone();
  }

  const footer =
    status === 'undetermined' ? (
      <>
        <Button size="large" label="Turn on notifications" onPress={requestPermission} />
        <Button variant="ghost" label="Not now" onPress={onDone} />
      </>
    ) : (
      <Button size="large" label="Continue" onPress={onDone} />
    );

  return (
    <StepScreen
      {...progress}
      title="A nudge when it helps"
      subtitle="For a task that’s due or a ride that needs a driver. Never a scolding."
      footer={footer}
    >
      {status === 'denied' && <NotificationsOffNotice />}
      {status === 'granted' && (
        <Notice tint="green" icon="checkmark-circle-outline" message="Notifications are on." />
      )}
      <NotificationPreview />
      <ToneChoice />
    </StepScreen>
  );
}

import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenTitle, Skeleton } from '@/components/ui';
import { goBack } from '@/lib/navigation';
import { useServices } from '@/lib/runtime';

import { useDeviceCalendars, type DeviceCalendars } from './useDeviceCalendars';

interface DeviceCalendarsGateProps {
  title: string;
  /** Renders the screen, once the phone has at least one readable calendar. */
  children(device: DeviceCalendars): ReactElement;
}

/** Explains and requests the calendar permission, and shows the ways on without it. */
export function DeviceCalendarsGate({ title, children }: DeviceCalendarsGateProps): ReactElement {
  const { systemSettings } = useServices();
  const { state, requestPermission } = useDeviceCalendars();
  if (state.status === 'granted' && state.calendars.length > 0) return children(state);

  const prompts = {
    undetermined: {
      title: 'Read this phone’s calendars',
      message:
        'You choose which ones. Porchlight saves their titles, times and places to your account, never notes or guests, and changes nothing.',
      action: { label: 'Continue', onPress: requestPermission },
    },
    denied: {
      title: 'Calendar access is off',
      message:
        'Allow full calendar access in your phone’s settings, then come back. A link works without it.',
      action: { label: 'Open settings', onPress: () => systemSettings.openAppSettings() },
    },
    granted: {
      title: 'No calendars on this phone',
      message: 'Add an account in the phone’s Calendar app, or go back and use a link.',
      action: { label: 'Look again', onPress: requestPermission },
    },
    failed: {
      title: 'The calendars couldn’t be read',
      message: 'The phone didn’t hand them over this time.',
      action: { label: 'Try again', onPress: requestPermission },
    },
  };
  const prompt = state.status === 'loading' ? null : prompts[state.status];

  return (
    <Screen
      footer={
        prompt && (
          <>
            <Button size="large" {...prompt.action} />
            <Button variant="ghost" label="Not now" onPress={goBack} />
          </>
        )
      }
    >
      <ScreenTitle title={title} />
      {prompt ? (
        <EmptyState icon="calendar-outline" title={prompt.title} message={prompt.message} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

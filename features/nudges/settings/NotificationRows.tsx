import type { ReactElement } from 'react';

import { Divider, IconBadge, ListRow } from '@/components/ui';
import { useServices } from '@/lib/runtime';

import { useNotificationPermission } from './useNotificationPermission';

const SUBTITLES = {
  granted: 'On for this phone',
  undetermined: 'Off. Tap to turn them on',
  denied: 'Off. Turn them on in your phone’s settings',
};

/** The permission's status and, on Android 12 and later, the exact-alarm setting. */
export function NotificationRows(): ReactElement {
  const { push, systemSettings } = useServices();
  const { status, request } = useNotificationPermission();
  const isGranted = status === 'granted';

  async function allowExactAlarms(): Promise<void> {
    await push.openExactAlarmSettings();
    // Only a nudge that is scheduled afterwards becomes exact.
    for (const nudge of await push.listScheduled()) await push.schedule(nudge);
  }

  return (
    <>
      <ListRow
        title="Notifications"
        subtitle={status && SUBTITLES[status]}
        leading={
          <IconBadge
            icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
            tint={isGranted ? 'green' : 'orange'}
          />
        }
        hasChevron
        onPress={isGranted ? () => systemSettings.openAppSettings() : request}
      />
      {isGranted && push.hasExactAlarmSetting && (
        <>
          <Divider />
          <ListRow
            title="On-time reminders"
            subtitle="Allow alarms, or Android can delay a nudge by an hour"
            leading={<IconBadge icon="alarm-outline" tint="blue" />}
            hasChevron
            onPress={allowExactAlarms}
          />
        </>
      )}
    </>
  );
}

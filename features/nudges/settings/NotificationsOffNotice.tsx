import type { ReactElement } from 'react';

import { Notice, TextButton } from '@/components/ui';

import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffNotice(): ReactElement | null {
  const { status, request } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Notice
      tint="orange"
      icon="notifications-off-outline"
      lead="Notifications are off,"
      message="so nudges can’t reach you."
      action={
        <TextButton label={status === 'denied' ? 'Open settings' : 'Turn on'} onPress={request} />
      }
    />
  );
}

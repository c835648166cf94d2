import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/runtime';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import type { PermissionStatus } from '@/services/permissions';

interface NotificationPermission {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens system settings once the prompt can no longer be shown. */
  request(): Promise<PermissionStatus>;
}

export function useNotificationPermission(): NotificationPermission {
  const { push, systemSettings } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => push.getPermissionStatus(),
  });
  useForegroundEffect(() => void refetch());

  async function request(): Promise<PermissionStatus> {
    if ((await push.getPermissionStatus()) === 'denied') await systemSettings.openAppSettings();
    else await push.register();
    await refetch();
    return push.getPermissionStatus();
  }

  return { status, request };
}

import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from './permissions';

/**
 * `status` alone is ambiguous on Android. It is `denied` for notifications before the first prompt,
 * and for any permission after a first refusal, although the prompt can still be shown. It is also
 * `denied`, with `granted` true, when notifications are turned off in the system settings.
 */
export function convertPermissionResponse(response: PermissionResponse): PermissionStatus {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

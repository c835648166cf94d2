import type { PermissionResponse } from 'expo';

import { convertPermissionResponse } from './convertPermissionResponse';

it.each([
  ['a granted permission', 'granted', true, true, 'granted'],
  ['a permission that was never requested', 'undetermined', false, true, 'undetermined'],
  ['a permanent refusal', 'denied', false, false, 'denied'],
  ['Android 13 notifications before the prompt', 'denied', false, true, 'undetermined'],
  ['Android notifications turned off in settings', 'denied', true, true, 'denied'],
])('converts %s', (_, status, granted, canAskAgain, expectedStatus) => {
  const response = { status, granted, canAskAgain, expires: 'never' } as PermissionResponse;
  expect(convertPermissionResponse(response)).toBe(expectedStatus);
});

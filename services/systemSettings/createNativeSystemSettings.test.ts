import { Linking } from 'react-native';

import { createNativeSystemSettings } from './createNativeSystemSettings';

it("opens the app's page in the system settings", async () => {
  await createNativeSystemSettings().openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

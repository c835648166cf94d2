import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement; nudges are local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** expo-task-manager always adds the `fetch` mode; expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes as string[];
    plistConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

/** Mods run in reverse order, so this plugin must come first in `plugins`. */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));

export default withoutUnusedIosCapabilities;

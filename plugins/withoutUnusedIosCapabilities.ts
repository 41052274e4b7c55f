import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.NSSupportsLiveActivities = false;
    return plistConfig;
  });

/** expo-notifications and expo-widgets always add these. List this plugin first, so that it runs last. */
const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withoutRemotePush(withoutLiveActivities(config));

export default withoutUnusedIosCapabilities;

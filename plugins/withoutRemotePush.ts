import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications and expo-widgets add the entitlement. List this plugin first, so that it runs last. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });

export default withoutRemotePush;

import { withEntitlementsPlist } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets adds the push entitlement even when its push notifications are off. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPushEntitlement;

import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const DATABASE_LIMIT_MEGABYTES = 100;

/** Years of practice log entries can exceed Android's default limit of 6 MB. */
const withAsyncStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MEGABYTES),
    );
    return mod;
  });

export default withAsyncStorageLimit;

import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidSourceFile } from './withAndroidSourceFile';

/** `blockedPermissions` would also remove INTERNET from debug builds, which need it for Metro. */
const withReleaseManifest: ConfigPlugin = (config) =>
  withAndroidSourceFile(config, 'release/AndroidManifest.xml');

export default withReleaseManifest;

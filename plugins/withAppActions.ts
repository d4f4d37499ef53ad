import { AndroidConfig, withAndroidManifest, withPlugins } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidSourceFile } from './withAndroidSourceFile';

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    Object.assign(mainActivity, {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });

/** Declares the Google Assistant commands. Each one opens a `kizami://` link. */
const withAppActions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withShortcutsMetadata,
    [withAndroidSourceFile, 'main/res/xml/shortcuts.xml'],
    [withAndroidSourceFile, 'main/res/values/app_action_queries.xml'],
  ]);

export default withAppActions;

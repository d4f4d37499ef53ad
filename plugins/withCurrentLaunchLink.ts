import { CodeGenerator, withMainActivity } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const CLEAR_RESTORED_LINK = {
  tag: 'kizami-clear-restored-link',
  anchor: /super\.onCreate\(/,
  offset: 0,
  comment: '    //',
  newSrc: `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent.data = null
    }`,
};

const STORE_NEW_LINK = {
  tag: 'kizami-store-new-link',
  anchor: /^class MainActivity/,
  offset: 1,
  comment: '  //',
  newSrc: `\
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`,
};

/**
 * Android restores an activity with the intent that first launched it, and `Linking.getInitialURL`
 * reads that intent. Without these changes, reopening the app hours after a `kizami://start` link
 * would start the metronome again, and a new link that restores the activity would be lost.
 */
const withCurrentLaunchLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of [CLEAR_RESTORED_LINK, STORE_NEW_LINK]) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src }).contents;
    }
    return mod;
  });

export default withCurrentLaunchLink;

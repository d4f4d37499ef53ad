import { CodeGenerator, withMainActivity } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const CLEAR_RESTORED_LINK_KOTLIN = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent.data = null
    }`;

/**
 * Android restores an activity with the intent that first launched it. Without this, reopening the
 * app hours after a `kizami://start` link would start the metronome again.
 */
const withoutLaunchLinkReplay: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: CLEAR_RESTORED_LINK_KOTLIN,
      tag: 'kizami-launch-link',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

export default withoutLaunchLinkReplay;

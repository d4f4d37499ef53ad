import { withXcodeProject } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** The `xcode` package has no type declarations. */
interface XcodeProject {
  addKnownRegion: (region: string) => void;
}

/** Adds Japanese to the project's localisations, which Expo's `locales` leaves at English. */
const withJapaneseRegion: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    (mod.modResults as XcodeProject).addKnownRegion('ja');
    return mod;
  });

export default withJapaneseRegion;

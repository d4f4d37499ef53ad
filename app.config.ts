// Expo transpiles only this file. The hook lets it import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { DARK_COLORS, LIGHT_COLORS } from './src/constants/theme';

const APPLICATION_ID = 'app.kizami.metronome';

const config: ExpoConfig = {
  name: 'Kizami',
  slug: 'kizami',
  scheme: 'kizami',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: LIGHT_COLORS.primary,
  locales: {
    en: { ios: { CFBundleSpokenName: 'Kizami' }, android: { app_name: 'Kizami' } },
    ja: { ios: { CFBundleSpokenName: 'キザミ' }, android: { app_name: 'Kizami' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID as string | undefined,
    // The Live Activity's Stop button and the Siri phrase catalogue need iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: true,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleLocalizations: ['ja', 'en'],
      // How Japanese speech recognition writes the app's name.
      INAlternativeAppNames: [
        { INAlternativeAppName: 'キザミ' },
        { INAlternativeAppName: '刻み', INAlternativeAppNamePronunciationHint: 'きざみ' },
      ],
      RCTAsyncStorageExcludeFromBackup: true,
      UIBackgroundModes: ['audio'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // expo-widgets passes the Live Activity's layout through the app group's defaults.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    blockedPermissions: [
      // With it, expo-audio's setAudioModeAsync turns on the speakerphone for calls at each launch.
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { inlineModules: { watchedDirectories: ['modules/intents/ios'] } },
  plugins: [
    // Mods run in reverse order, so this one must be listed before expo-widgets.
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
      },
    ],
    '@bacons/apple-targets',
    [
      'expo-audio',
      // Its background service does not cover playlists. modules/playback-service replaces it.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      // The Kotlin modules use notification channels and playback configurations, both API 26.
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 128,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    './plugins/withAppActions.ts',
    './plugins/withAsyncStorageLimit.ts',
    './plugins/withCurrentLaunchLink.ts',
    './plugins/withJapaneseRegion.ts',
    './plugins/withReleaseManifest.ts',
  ],
};

export default config;

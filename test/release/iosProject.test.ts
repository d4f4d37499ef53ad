import { readdirSync } from 'node:fs';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { createNativeProject } from './createNativeProject';

let project: ReturnType<typeof createNativeProject>;
let xcodeProject: ReturnType<typeof IOSConfig.XcodeUtils.getPbxproj>;

const readPlist = (relativePath: string) => plist.parse(project.readFile(relativePath));
const readInfoPlist = () => readPlist('ios/Kizami/Info.plist');

function getReleaseSettings(targetName: string) {
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, { targetName })
    .buildSettings;
}

function getTargetReferences(targetName: string, field: string) {
  return xcodeProject.pbxTargetByName(targetName)[field].map(({ comment }) => comment);
}

beforeAll(() => {
  project = createNativeProject('ios');
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.resolvePath('.'));
});

afterAll(() => project.removeDirectory());

describe('targets', () => {
  test.each([
    ['Kizami', 'app.kizami.metronome'],
    ['ExpoWidgetsTarget', 'app.kizami.metronome.widgets'],
    ['KizamiWatch', 'app.kizami.metronome.watchkitapp'],
  ])('%s has the bundle identifier %s', (targetName, bundleIdentifier) => {
    expect(getReleaseSettings(targetName).PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleIdentifier);
  });

  test('the app embeds the widget extension and the watch app', () => {
    expect(getTargetReferences('Kizami', 'buildPhases')).toEqual(
      expect.arrayContaining(['Embed Foundation Extensions', 'Embed Watch Content']),
    );
  });

  test('the App Intents are compiled in the app target', () => {
    expect(getTargetReferences('Kizami', 'fileSystemSynchronizedGroups')).toEqual([
      'modules/intents/ios',
    ]);
  });

  test('autolinking finds the local pods', () => {
    const output = project.runCommand('expo-modules-autolinking', [
      'resolve',
      '--platform',
      'apple',
      '--json',
    ]);
    const podNames = JSON.parse(output).modules.flatMap(({ swiftModuleNames }) => swiftModuleNames);

    expect(podNames).toEqual(expect.arrayContaining(['KizamiAudioSession', 'KizamiWatchLink']));
  });
});

describe('app', () => {
  test('audio is the only background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });

  test('supports Live Activities', () => {
    expect(readInfoPlist().NSSupportsLiveActivities).toBe(true);
  });

  test('opens kizami:// links', () => {
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('kizami');
  });

  test('uses the scene life cycle', () => {
    expect(readInfoPlist()).toHaveProperty('UIApplicationSceneManifest');
  });

  test('runs on iPhone and iPad', () => {
    expect(getReleaseSettings('Kizami').TARGETED_DEVICE_FAMILY).toBe('"1,2"');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    '%s has all four orientations',
    (key) => {
      expect(readInfoPlist()[key]).toHaveLength(4);
    },
  );

  test('is localised in Japanese and English', () => {
    expect(xcodeProject.getFirstProject().firstProject.knownRegions).toEqual(['en', 'Base', 'ja']);
  });

  test('the app group is the only entitlement', () => {
    expect(readPlist('ios/Kizami/Kizami.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.kizami.metronome'],
    });
  });

  test('does not ask for the microphone', () => {
    expect(readInfoPlist()).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('excludes stored data from iCloud backups', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

describe('watch app', () => {
  test('is a watchOS companion of the app', () => {
    expect(getReleaseSettings('KizamiWatch')).toMatchObject({
      SDKROOT: 'watchos',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.kizami.metronome',
    });
  });

  test('declares an extended runtime session type', () => {
    expect(readPlist('targets/watch/Info.plist').WKBackgroundModes).toEqual(['mindfulness']);
  });

  test('has its icon and the colours that its views name', () => {
    expect(readdirSync(project.resolvePath('targets/watch/Assets.xcassets')).sort()).toEqual([
      'AppIcon.appiconset',
      'beat.colorset',
      'beatContainer.colorset',
      'downbeat.colorset',
      'text.colorset',
      'textMuted.colorset',
    ]);
  });
});

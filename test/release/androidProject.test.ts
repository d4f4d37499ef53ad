import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { createNativeProject } from './createNativeProject';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/app/kizami/metronome/MainActivity.kt';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

let project: ReturnType<typeof createNativeProject>;
let linkedProjects: { name: string; sourceDir: string }[];
let mainManifest: AndroidConfig.Manifest.AndroidManifest;
/** The app's manifests and those of its Expo modules. Maven dependencies need Gradle to resolve. */
let releaseManifests: AndroidConfig.Manifest.AndroidManifest[];

/** Applies the manifest merger's rule that `tools:node="remove"` overrides a declaration. */
function getReleasePermissions() {
  const entries = releaseManifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

beforeAll(async () => {
  project = createNativeProject('android');
  const output = project.runCommand('expo-modules-autolinking', [
    'resolve',
    '--platform',
    'android',
    '--json',
  ]);
  linkedProjects = JSON.parse(output).modules.flatMap(({ projects = [] }) => projects);
  const manifestPaths = [
    project.resolvePath('android/app/src/main/AndroidManifest.xml'),
    project.resolvePath('android/app/src/release/AndroidManifest.xml'),
    ...linkedProjects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync),
  ];
  releaseManifests = await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  mainManifest = await readAndroidManifestAsync(manifestPaths[0]);
});

afterAll(() => project.removeDirectory());

test('autolinking finds the local modules', () => {
  expect(linkedProjects.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['audio-session', 'launcher-shortcuts', 'playback-service']),
  );
});

test('acceptance check 12: a release build has no network, microphone or storage permission', () => {
  expect(getReleasePermissions()).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('a debug build keeps the INTERNET permission for Metro', () => {
  expect(mainManifest.manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.INTERNET' },
  });
});

test('the only service is the private mediaPlayback foreground service', () => {
  const services = releaseManifests.flatMap(
    ({ manifest }) => manifest.application?.[0].service ?? [],
  );

  expect(services.map(({ $ }) => $)).toEqual([
    {
      'android:name': 'app.kizami.playbackservice.PlaybackService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback',
    },
  ]);
});

test('cloud backup is off', () => {
  expect(getMainApplicationOrThrow(mainManifest).$['android:allowBackup']).toBe('false');
});

test('the AsyncStorage database may grow to 100 MB', () => {
  expect(project.readFile('android/gradle.properties')).toMatch(
    /^AsyncStorage_db_size_in_MB=100$/m,
  );
});

test('the orientation is not locked', () => {
  expect(getMainActivityOrThrow(mainManifest).$['android:screenOrientation']).toBe('unspecified');
});

test('the main activity opens kizami:// links', () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest(mainManifest)).toContain('kizami');
});

test('a restored activity clears its launch link before React Native starts', () => {
  expect(project.readFile(MAIN_ACTIVITY_PATH)).toMatch(/intent\.data = null.*super\.onCreate/s);
});

test('a link that arrives before JavaScript has loaded becomes the launch link', () => {
  expect(project.readFile(MAIN_ACTIVITY_PATH)).toMatch(/fun onNewIntent.*setIntent\(intent\)/s);
});

test('the main activity references the App Actions', () => {
  expect(getMainActivityOrThrow(mainManifest)['meta-data']).toEqual([
    { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
  ]);
});

test('the App Actions open the start, stop and preset links', async () => {
  const { shortcuts } = await XML.readXMLAsync({
    path: project.resolvePath(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`),
  });

  const urlTemplates = shortcuts.capability.map(
    ({ intent }) => intent[0]['url-template'][0].$['android:value'],
  );

  expect(urlTemplates).toEqual(['kizami://start{?bpm}', 'kizami://stop', 'kizami://preset{?name}']);
});

test('the adaptive icon has a monochrome layer', () => {
  expect(project.readFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
    '<monochrome',
  );
});

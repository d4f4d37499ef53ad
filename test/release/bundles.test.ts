import { readExport } from './readExport';

describe.each([
  ['ios', /^\/modules\/(playback-service|launcher-shortcuts)\//],
  ['android', /^\/modules\/(intents|watch-link)\/|\/node_modules\/(expo-widgets|@expo\/ui)\//],
])('%s export', (platform, otherPlatformPattern) => {
  const { sourcePaths, bundleByteCount, assetByteCount } = readExport(platform);

  test('contains the native adapters', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        `/src/services/audioSession/createNativeAudioSession.${platform}.ts`,
        `/src/services/liveStatus/createNativeLiveStatus.${platform}.ts`,
        `/src/services/shortcuts/createNativeShortcuts.${platform}.ts`,
        `/src/services/watch/createNativeWatchLink.${platform}.ts`,
      ]),
    );
  });

  test('acceptance check 12: contains nothing from dev/ or test/', () => {
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|test)\//.test(sourcePath))).toEqual([]);
  });

  test('imports no native module of the other platform', () => {
    expect(sourcePaths.filter((sourcePath) => otherPlatformPattern.test(sourcePath))).toEqual([]);
  });

  test('has at most 7 MB of JavaScript', () => {
    expect(bundleByteCount).toBeLessThanOrEqual(7_000_000);
  });

  test('has at most 8 MB of assets', () => {
    expect(assetByteCount).toBeLessThanOrEqual(8_000_000);
  });
});

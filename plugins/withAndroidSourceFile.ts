import { cp } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** Copies plugins/androidSources/`relativePath` to android/app/src/`relativePath`. */
export const withAndroidSourceFile: ConfigPlugin<string> = (config, relativePath) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/androidSources', relativePath),
        path.join(platformProjectRoot, 'app/src', relativePath),
      );
      return mod;
    },
  ]);

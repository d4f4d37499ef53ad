import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'modules',
  'plugins',
  'src',
  'targets',
];

/** A copy of the app in a temporary directory, because prebuild also writes outside ios/. */
export function createNativeProject(platform: 'ios' | 'android') {
  const directory = mkdtempSync(path.join(tmpdir(), `kizami-${platform}-`));

  function runCommand(executableName: string, commandArguments: string[]) {
    return execFileSync(
      path.join(directory, 'node_modules/.bin', executableName),
      commandArguments,
      {
        cwd: directory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
  }

  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install', '--platform', platform]);

  return {
    runCommand,
    resolvePath: (relativePath: string) => path.join(directory, relativePath),
    readFile: (relativePath: string) => readFileSync(path.join(directory, relativePath), 'utf8'),
    removeDirectory: () => rmSync(directory, { recursive: true }),
  };
}

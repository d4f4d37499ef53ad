import type { ExpoApi } from './ExpoApi';

/** Deletes a directory with its contents. It may be absent, since the system can purge the cache. */
export function deleteDirectory(expo: ExpoApi, directoryUri: string): void {
  const directory = new expo.Directory(directoryUri);
  if (directory.exists) directory.delete();
}

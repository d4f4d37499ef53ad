import path from 'node:path/posix';
import type { ExpoApi } from '../../src/services/audio/expo/ExpoApi';

const CACHE_DIRECTORY_URI = 'file:///cache';

/** expo-file-system in memory. Like the real one, it throws on a missing file or parent. */
export interface FakeFileSystem extends Pick<ExpoApi, 'Directory' | 'File' | 'cacheDirectoryUri'> {
  /** Adds a file and its parent directories. */
  putFile: (uri: string, bytes: Uint8Array) => void;
  readFile: (uri: string) => Uint8Array;
  setDiskFull: (isFull: boolean) => void;
  /** Returns the paths of the files in the cache directory, relative to it. */
  listCacheFiles: () => string[];
  getCacheByteCount: () => number;
}

export function createFakeFileSystem(): FakeFileSystem {
  const chunksByUri = new Map<string, Uint8Array[]>();
  const directoryUris = new Set([CACHE_DIRECTORY_URI]);
  let isDiskFull = false;

  function listUrisUnder(directoryUri: string, uris: Iterable<string>): string[] {
    return [...uris].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  function createDirectories(directoryUri: string): void {
    for (let uri = directoryUri; uri.includes('///'); uri = path.dirname(uri)) {
      directoryUris.add(uri);
    }
  }

  function readFile(uri: string): Uint8Array<ArrayBuffer> {
    const chunks = chunksByUri.get(uri);
    if (!chunks) throw new Error(`no file at ${uri}`);
    return Buffer.concat(chunks);
  }

  class Entry {
    readonly uri: string;

    constructor(...uris: string[]) {
      this.uri = uris.join('/');
    }
  }

  class Directory extends Entry {
    get exists(): boolean {
      return directoryUris.has(this.uri);
    }

    create({ intermediates = false } = {}): void {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      if (!intermediates && !directoryUris.has(path.dirname(this.uri))) {
        throw new Error(`no parent directory of ${this.uri}`);
      }
      createDirectories(this.uri);
    }

    delete(): void {
      if (!directoryUris.delete(this.uri)) throw new Error(`no directory at ${this.uri}`);
      for (const uri of listUrisUnder(this.uri, directoryUris)) directoryUris.delete(uri);
      for (const uri of listUrisUnder(this.uri, chunksByUri.keys())) chunksByUri.delete(uri);
    }
  }

  class File extends Entry {
    async bytes(): Promise<Uint8Array<ArrayBuffer>> {
      return readFile(this.uri);
    }

    write(content: string | Uint8Array, { append = false } = {}): void {
      if (isDiskFull) throw new Error('no space left on device');
      if (!directoryUris.has(path.dirname(this.uri))) {
        throw new Error(`no parent directory of ${this.uri}`);
      }
      const previousChunks = append ? (chunksByUri.get(this.uri) ?? []) : [];
      chunksByUri.set(this.uri, [...previousChunks, Buffer.from(content)]);
    }

    delete(): void {
      if (!chunksByUri.delete(this.uri)) throw new Error(`no file at ${this.uri}`);
    }
  }

  const listCacheUris = (): string[] => listUrisUnder(CACHE_DIRECTORY_URI, chunksByUri.keys());

  return {
    Directory,
    File,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    putFile(uri, bytes) {
      createDirectories(path.dirname(uri));
      chunksByUri.set(uri, [bytes]);
    },
    readFile,
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    listCacheFiles: () => listCacheUris().map((uri) => path.relative(CACHE_DIRECTORY_URI, uri)),
    getCacheByteCount: () =>
      listCacheUris()
        .flatMap((uri) => chunksByUri.get(uri) ?? [])
        .reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  };
}

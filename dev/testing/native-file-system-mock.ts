import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { Platform } from 'react-native';

/** A mock of @dr.pogodin/react-native-fs with the behaviour of `Platform.OS`. */
export const files = new Map<string, string>();
const directories = new Set<string>();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

function getContents(path: string): string {
  const contents = files.get(path);
  if (contents === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return contents;
}

export async function exists(path: string): Promise<boolean> {
  return files.has(path) || directories.has(path);
}

export const mkdir = jest.fn(async (path: string) => {
  for (let parent = path; parent !== '/'; parent = posix.dirname(parent)) {
    directories.add(parent);
  }
});

export async function writeFile(path: string, text: string): Promise<void> {
  if (!directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  files.set(path, text);
}

export async function readFile(path: string): Promise<string> {
  return getContents(path);
}

export async function stat(path: string) {
  return { size: getContents(path).length };
}

export async function hash(path: string, algorithm: string): Promise<string> {
  return createHash(algorithm).update(getContents(path)).digest('hex');
}

export async function readDir(directory: string) {
  if (!directories.has(directory)) {
    throw new Error(`ENOENT: ${directory}`);
  }
  return [...files.keys(), ...directories]
    .filter(path => posix.dirname(path) === directory)
    .map(path => ({
      name: posix.basename(path),
      size: files.get(path)?.length ?? 0,
      mtime: new Date(1000),
      isFile: () => files.has(path),
    }));
}

export const unlink = jest.fn(async (target: string) => {
  if (!(await exists(target))) {
    throw new Error(`ENOENT: ${target}`);
  }
  for (const path of [...files.keys(), ...directories]) {
    if (path === target || path.startsWith(`${target}/`)) {
      files.delete(path);
      directories.delete(path);
    }
  }
});

export const moveFile = jest.fn(async (source: string, target: string) => {
  if (Platform.OS === 'ios' && files.has(target)) {
    throw new Error(`EEXIST: ${target}`);
  }
  await writeFile(target, getContents(source));
  files.delete(source);
});

export const downloadFile = jest.fn<
  { promise: Promise<{ statusCode: number }> },
  [DownloadFileOptionsT]
>();

export async function getFSInfo() {
  return { freeSpace: 4096, freeSpaceEx: 0 };
}

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
  directories.add(DocumentDirectoryPath).add(CachesDirectoryPath);
}

import { Platform } from 'react-native';
import {
  downloadFile,
  files,
  mkdir,
  moveFile,
  resetFileSystem,
  unlink,
} from '../../../dev/testing/native-file-system-mock';
import { createNativeFiles } from './native-files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/native-file-system-mock'),
);

const { documents, cache, getFreeBytes } = createNativeFiles();
const request = {
  url: 'https://api.example.com/photos/1',
  headers: { Authorization: 'Bearer token' },
  path: 'photos/1.jpg',
};

function stubResponse(statusCode: number, body: string) {
  downloadFile.mockImplementationOnce(({ toFile }) => {
    files.set(toFile, body);
    return { promise: Promise.resolve({ statusCode }) };
  });
}

beforeEach(resetFileSystem);

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('imports a file into a new directory', async () => {
    files.set('/camera/a.jpg', 'jpeg');

    await documents.importFile('file:///camera/a.jpg', 'photos/1.jpg');

    expect([...files]).toEqual([
      ['/documents/siteattest/photos/1.jpg', 'jpeg'],
    ]);
  });

  it('refuses to import onto an existing file', async () => {
    await documents.writeText('1.jpg', 'first');
    files.set('/camera/a.jpg', 'second');

    const result = documents.importFile('file:///camera/a.jpg', '1.jpg');

    await expect(result).rejects.toThrow('must not exist');
    expect(await documents.readText('1.jpg')).toBe('first');
  });

  it('replaces an existing file with a 200 response', async () => {
    await cache.writeText(request.path, 'old');
    stubResponse(200, 'new');

    const status = await cache.downloadFile(request);

    expect(status).toBe(200);
    expect([...files]).toEqual([['/caches/siteattest/photos/1.jpg', 'new']]);
  });

  it('completes two concurrent downloads to one path', async () => {
    stubResponse(200, 'jpeg');
    stubResponse(200, 'jpeg');

    await Promise.all([
      cache.downloadFile(request),
      cache.downloadFile(request),
    ]);

    expect([...files]).toEqual([['/caches/siteattest/photos/1.jpg', 'jpeg']]);
  });
});

describe('paths', () => {
  it.each(['', '/', 'photos/', '/photos', 'photos//1', '../other'])(
    'refuses to delete path %p',
    async path => {
      await expect(documents.deletePath(path)).rejects.toThrow('path must be');
    },
  );

  it('percent-encodes a URI', async () => {
    expect(await cache.getUri('site #1.pdf')).toBe(
      'file:///caches/siteattest/site%20%231.pdf',
    );
  });

  it('imports from a percent-encoded URI', async () => {
    await cache.writeText('site #1.pdf', 'pdf');

    await documents.importFile(await cache.getUri('site #1.pdf'), 'a.pdf');

    expect(await documents.readText('a.pdf')).toBe('pdf');
  });

  it('creates an upload part with a file URI and a MIME type', async () => {
    expect(await documents.createJpegUploadPart('photos/1.jpg')).toEqual({
      uri: 'file:///documents/siteattest/photos/1.jpg',
      name: '1.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('reads and writes', () => {
  it('excludes a created directory from backups', async () => {
    await documents.writeText('queue/1.json', '{}');

    expect(mkdir).toHaveBeenLastCalledWith('/documents/siteattest/queue', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('lists files without subdirectories', async () => {
    await documents.writeText('queue/1.json', '{}');
    await documents.writeText('queue/photos/1.jpg', 'jpeg');

    expect(await documents.listFiles('queue')).toEqual([
      { name: '1.json', sizeBytes: 2, modifiedAtMs: 1000 },
    ]);
  });

  it('lists a missing directory as empty', async () => {
    expect(await documents.listFiles('queue')).toEqual([]);
  });

  it('hashes a file with SHA-256', async () => {
    await documents.writeText('1.txt', 'abc');

    expect(await documents.hashFile('1.txt')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('resolves when deleting a missing path', async () => {
    await expect(documents.deletePath('1.txt')).resolves.toBeUndefined();
  });

  it('rejects when an existing file cannot be deleted', async () => {
    await documents.writeText('1.txt', 'abc');
    unlink.mockRejectedValueOnce(new Error('EACCES'));

    await expect(documents.deletePath('1.txt')).rejects.toThrow('EACCES');
  });

  it('rejects a truncated import and leaves no target', async () => {
    files.set('/camera/a.jpg', 'jpeg');
    moveFile.mockImplementationOnce(async (_source, target) => {
      files.set(target, 'jp');
    });

    const result = documents.importFile('file:///camera/a.jpg', '1.jpg');

    await expect(result).rejects.toThrow('2 of 4 bytes');
    expect(await documents.hasFile('1.jpg')).toBe(false);
  });

  it('returns the free bytes of internal storage', async () => {
    expect(await getFreeBytes()).toBe(4096);
  });
});

describe('downloadFile', () => {
  it('sends the headers and bypasses the URL cache', async () => {
    stubResponse(200, 'jpeg');

    await cache.downloadFile(request);

    expect(downloadFile).toHaveBeenLastCalledWith(
      expect.objectContaining({
        fromUrl: request.url,
        headers: request.headers,
        cacheable: false,
      }),
    );
  });

  it('keeps the existing file for a status other than 200', async () => {
    await cache.writeText(request.path, 'old');
    stubResponse(401, 'error');

    const status = await cache.downloadFile(request);

    expect(status).toBe(401);
    expect([...files.values()]).toEqual(['old']);
  });

  it('deletes the partial file after a network error', async () => {
    downloadFile.mockImplementationOnce(({ toFile }) => {
      files.set(toFile, 'jp');
      return { promise: Promise.reject(new Error('Connection reset')) };
    });

    await expect(cache.downloadFile(request)).rejects.toThrow('reset');
    expect(files.size).toBe(0);
  });

  it('rejects when iOS leaves an interrupted download pending', async () => {
    downloadFile.mockImplementationOnce(({ resumable }) => {
      resumable?.({ jobId: 1 });
      return { promise: new Promise(() => {}) };
    });

    await expect(cache.downloadFile(request)).rejects.toThrow('interrupted');
  });

  it.each([
    [200, [[0.25]]],
    [-1, []],
  ])('reports progress for length %d', async (contentLength, expected) => {
    const onProgress = jest.fn();
    downloadFile.mockImplementationOnce(({ progress, toFile }) => {
      progress?.({ jobId: 1, bytesWritten: 50, contentLength });
      files.set(toFile, 'jpeg');
      return { promise: Promise.resolve({ statusCode: 200 }) };
    });

    await cache.downloadFile({ ...request, onProgress });

    expect(onProgress.mock.calls).toEqual(expected);
  });
});

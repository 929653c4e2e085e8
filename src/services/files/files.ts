export interface FileEntry {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** A value that the platform's `FormData.append` accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** Receives a value from 0 to 1 when the response has a length. */
  onProgress?: (fraction: number) => void;
}

/**
 * Files under one root. Every `path` is relative to that root, because the iOS
 * container path changes on app update. Writes create parent directories.
 */
export interface FileStore {
  /** Lists files, not subdirectories. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  hasFile(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  /** Not atomic: a crash can leave a truncated file at `path`. */
  writeText(path: string, text: string): Promise<void>;
  /** Deletes a file or a whole directory. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Moves the file at `sourceUri` to `path`, which must not exist. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the SHA-256 digest in lowercase hex. */
  hashFile(path: string): Promise<string>;
  /** Returns a URI for `Image`, the PDF view, sharing or `importFile`. */
  getUri(path: string): Promise<string>;
  createJpegUploadPart(path: string): Promise<UploadPart>;
  /**
   * Resolves with the HTTP status and rejects on a network error. `path` is
   * created or replaced only by a complete 200 response.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
}

export interface FileService {
  /** Kept until the app deletes it, and excluded from device backups. */
  documents: FileStore;
  /** The OS may delete these files at any time. */
  cache: FileStore;
  getFreeBytes(): Promise<number>;
}

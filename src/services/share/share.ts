export interface SharedFile {
  /** The URI of a file in `FileService.cache`, which Android can share. */
  uri: string;
  mimeType: string;
}

/** Opens the share sheet. Dismissing the sheet resolves normally. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

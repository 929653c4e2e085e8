/** Crews share phones, so each member's files are under a directory of their own. */
export interface MemberPaths {
  /** In `FileService.documents`; kept over sign-out. */
  queue: string;
  unsentPhotos: string;
  /** In `FileService.documents`; deleted at sign-out. */
  cache: string;
  /** In `FileService.cache`; deleted at sign-out. */
  downloads: string;
}

export function getMemberPaths(memberId: string): MemberPaths {
  const root = `members/${memberId}`;
  return {
    queue: `${root}/queue`,
    unsentPhotos: `${root}/photos`,
    cache: `${root}/cache`,
    downloads: `${root}/downloads`,
  };
}

export function getUnsentPhotoPath(memberId: string, photoId: string): string {
  return `${getMemberPaths(memberId).unsentPhotos}/${photoId}.jpg`;
}

import type { FileService } from '../files/files';
import { openStateFile, type StateFile } from '../files/state-file';

/** Settings of the phone, shared by every member who signs in on it. */
export interface Preferences {
  appearance: 'dark' | 'light' | 'system';
  language: 'en' | 'es' | 'system';
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'dark',
  language: 'system',
};

export function openPreferencesFile(
  files: FileService,
): StateFile<Preferences> {
  return openStateFile(files.documents, 'preferences');
}

import type { SharedFile, ShareService } from '../../src/services/share/share';
import { createObservable, type Observable } from './observable';

export interface ShareHistory {
  texts: string[];
  files: SharedFile[];
}

export interface RecordingShare extends ShareService {
  history: Observable<ShareHistory>;
}

export function createRecordingShare(): RecordingShare {
  const history = createObservable<ShareHistory>({ texts: [], files: [] });

  return {
    history,
    shareText: async text =>
      history.update({ texts: [...history.getState().texts, text] }),
    shareFile: async file =>
      history.update({ files: [...history.getState().files, file] }),
  };
}

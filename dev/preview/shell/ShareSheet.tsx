import { useEffect, useState, type JSX } from 'react';
import { getFileName } from '../../stand-ins/browser/indexed-db-files';
import type { PhoneHandle } from '../phone-handle';

export interface ShareSheetProps {
  phone: PhoneHandle;
}

interface SharedItem {
  text?: string;
  fileUri?: string;
}

export function ShareSheet({ phone }: ShareSheetProps): JSX.Element | null {
  const [item, setItem] = useState<SharedItem | null>(null);
  const closeSheet = (): void => setItem(null);

  useEffect(
    () =>
      phone.shareHistory.subscribe(({ texts, files }, previousHistory) =>
        setItem(
          texts === previousHistory.texts
            ? { fileUri: files.at(-1)?.uri }
            : { text: texts.at(-1) },
        ),
      ),
    [phone],
  );

  if (!item) {
    return null;
  }
  const { text = '', fileUri } = item;
  return (
    <div className="share-scrim" onClick={closeSheet}>
      <div className="share-sheet" role="dialog" aria-label="Share">
        <h2>Share</h2>
        <pre>{fileUri ? getFileName(fileUri) : text}</pre>
        <div className="options">
          {fileUri ? (
            <a className="pill" href={fileUri} download={getFileName(fileUri)}>
              Save file
            </a>
          ) : (
            <button
              className="pill"
              onClick={() => navigator.clipboard.writeText(text)}
            >
              Copy
            </button>
          )}
          <button className="pill">Cancel</button>
        </div>
      </div>
    </div>
  );
}

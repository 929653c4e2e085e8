import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { translateError } from '../../i18n/errors';
import { selectDrafts } from '../../redux/selectors/tasks';
import { saveDraftNote } from '../../redux/thunks/drafts';
import type { ErrorCode } from '../../types/queue';
import type { Task } from '../../types/rows';
import { toCodedError } from '../../utils/errors';

const SAVE_DELAY_MS = 400;

export interface DraftNote {
  note: string;
  setNote: (note: string) => void;
  /** Saves typed text now, or rejects. Call it before the camera opens and before Submit. */
  flushNote: () => Promise<void>;
  /** Set while the typed text could not be saved. */
  errorMessage: string | undefined;
}

export function useDraftNote(task: Task): DraftNote {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const savedNote = useStoreSelector(
    state => selectDrafts(state)[task.id]?.note ?? '',
  );
  const [note, setTypedNote] = useState(savedNote);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const unsavedNote = useRef<string | null>(null);

  const flushNote = useCallback(async () => {
    const text = unsavedNote.current;
    if (text === null) {
      return;
    }
    await dispatch(saveDraftNote(task, text));
    setErrorCode(undefined);
    // The member may have typed more during the write.
    if (unsavedNote.current === text) {
      unsavedNote.current = null;
    }
  }, [dispatch, task]);

  const autosaveNote = useCallback(() => {
    flushNote().catch(error => setErrorCode(toCodedError(error).code));
  }, [flushNote]);

  useEffect(() => {
    const timer = setTimeout(autosaveNote, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note, autosaveNote]);

  // Leaving the screen within SAVE_DELAY_MS of typing saves too.
  useEffect(() => autosaveNote, [autosaveNote]);

  function setNote(text: string): void {
    unsavedNote.current = text;
    setTypedNote(text);
  }

  return {
    note,
    setNote,
    flushNote,
    errorMessage: errorCode && translateError(t, errorCode),
  };
}

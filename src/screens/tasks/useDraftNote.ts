import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/contexts';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { saveDraftNote } from '../../redux/thunks/drafts';
import type { Task } from '../../types/rows';

const SAVE_DELAY_MS = 400;

export interface DraftNote {
  note: string;
  setNote: (note: string) => void;
  /** Saves typed text now. Call it before the camera opens and before Submit. */
  flushNote: () => Promise<void>;
}

export function useDraftNote(task: Task): DraftNote {
  const dispatch = useStoreDispatch();
  const { crashReports } = useServices();
  const savedNote = useStoreSelector(
    state => state.queue.draftsByTaskId[task.id]?.note ?? '',
  );
  const [note, setTypedNote] = useState(savedNote);
  const unsavedNote = useRef<string | null>(null);

  const flushNote = useCallback(async () => {
    const text = unsavedNote.current;
    unsavedNote.current = null;
    if (text !== null) {
      // Submit sends the typed text itself, and reports a full disk to the member.
      await dispatch(saveDraftNote(task, text)).catch(crashReports.recordError);
    }
  }, [dispatch, crashReports, task]);

  useEffect(() => {
    const timer = setTimeout(flushNote, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [note, flushNote]);
  useEffect(() => () => void flushNote(), [flushNote]);

  function setNote(text: string): void {
    unsavedNote.current = text;
    setTypedNote(text);
  }

  return { note, setNote, flushNote };
}

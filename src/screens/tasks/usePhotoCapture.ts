import { useState } from 'react';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { captureDraftPhoto } from '../../redux/thunks/drafts';
import type { Task } from '../../types/rows';

export interface PhotoCapture {
  takePhoto: () => void;
  /** True until the photo is in the draft. A Submit before then would leave it out. */
  isPending: boolean;
  isDenied: boolean;
  errorMessage: string | undefined;
  openSettings: () => void;
  primer: { isVisible: boolean; onContinue: () => void; onClose: () => void };
}

export function usePhotoCapture(
  task: Task,
  beforeCapture: () => Promise<void>,
): PhotoCapture {
  const dispatch = useStoreDispatch();
  const permission = usePermission('camera');
  const [isPrimerVisible, setIsPrimerVisible] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);

  const capture = useAction(async () => {
    setIsPrimerVisible(false);
    await beforeCapture();
    const isGranted = (await permission.request()) === 'granted';
    setWasDenied(
      !isGranted || (await dispatch(captureDraftPhoto(task))) === 'denied',
    );
  });

  return {
    takePhoto: () =>
      permission.status === 'requestable' && !wasDenied
        ? setIsPrimerVisible(true)
        : capture.run(),
    isPending: capture.isPending,
    isDenied: permission.status === 'blocked' || wasDenied,
    errorMessage: capture.errorMessage,
    openSettings() {
      setWasDenied(false);
      permission.openSettings();
    },
    primer: {
      isVisible: isPrimerVisible,
      onContinue: capture.run,
      onClose: () => setIsPrimerVisible(false),
    },
  };
}

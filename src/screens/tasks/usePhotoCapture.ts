import { useState } from 'react';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { captureDraftPhoto } from '../../redux/thunks/drafts';
import type { Task } from '../../types/rows';

export interface PhotoCapture {
  takePhoto: () => void;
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
  const [wasRefused, setWasRefused] = useState(false);

  const capture = useAction(async () => {
    setIsPrimerVisible(false);
    await beforeCapture();
    const isGranted = (await permission.request()) === 'granted';
    setWasRefused(
      !isGranted || (await dispatch(captureDraftPhoto(task))) === 'denied',
    );
  });

  return {
    takePhoto: () =>
      permission.status === 'requestable' && !wasRefused
        ? setIsPrimerVisible(true)
        : void capture.run(),
    isDenied: permission.status === 'blocked' || wasRefused,
    errorMessage: capture.errorMessage,
    openSettings() {
      setWasRefused(false);
      permission.openSettings();
    },
    primer: {
      isVisible: isPrimerVisible,
      onContinue: capture.run,
      onClose: () => setIsPrimerVisible(false),
    },
  };
}

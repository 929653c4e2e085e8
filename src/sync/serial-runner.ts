import pLimit from 'p-limit';

export interface SerialRunner {
  /** Resolves after a run that began after this call. Calls made while one waits share it. */
  requestRun(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createSerialRunner(
  run: () => Promise<void>,
  onError: (error: unknown) => void,
): SerialRunner {
  const runExclusively = pLimit(1);
  let waitingRun: Promise<void> | null = null;
  return {
    requestRun() {
      waitingRun ??= runExclusively(() => {
        waitingRun = null;
        return run().catch(onError);
      });
      return waitingRun;
    },
    waitUntilIdle: () => runExclusively(() => {}),
  };
}

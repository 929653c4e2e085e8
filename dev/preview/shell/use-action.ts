import { useState } from 'react';

export interface ActionRunner {
  errorMessage: string | null;
  runAction(action: () => Promise<unknown>): void;
}

/** Runs a control's request and keeps its failure for display. */
export function useAction(): ActionRunner {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  return {
    errorMessage,
    runAction(action) {
      setErrorMessage(null);
      action().catch((error: Error) => setErrorMessage(error.message));
    },
  };
}

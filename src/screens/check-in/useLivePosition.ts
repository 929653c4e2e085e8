import { useState } from 'react';
import { useServices } from '../../hooks/contexts';
import { useLocationFix } from '../../hooks/useLocationFix';
import type { LocationSource } from '../../redux/thunks/attendance';
import type { LocationResult } from '../../services/location/location';

export interface LivePosition extends LocationSource {
  isLocating: boolean;
  isDenied: boolean;
}

interface RequestedResult {
  result: LocationResult;
  /** `result` applies until this periodic result changes. */
  replaces: LocationResult | null;
}

/** The latest of the periodic fixes and those that the member asked for. */
export function useLivePosition(): LivePosition {
  const { location } = useServices();
  const periodicResult = useLocationFix(true);
  const [requested, setRequested] = useState<RequestedResult>();
  const [isRequesting, setIsRequesting] = useState(false);
  const result =
    periodicResult && requested?.replaces === periodicResult
      ? requested.result
      : periodicResult;

  return {
    recentFix: result?.status === 'located' ? result.fix : null,
    isLocating: isRequesting || result === null,
    isDenied: result?.status === 'denied',
    async requestFix() {
      setIsRequesting(true);
      const requestedResult = await location.getFix();
      setRequested({ result: requestedResult, replaces: periodicResult });
      setIsRequesting(false);
      return requestedResult;
    },
  };
}

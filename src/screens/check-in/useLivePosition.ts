import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/contexts';
import { useLocationFix } from '../../hooks/useLocationFix';
import type { LocationSource } from '../../redux/thunks/attendance';
import type { LocationResult } from '../../services/location/location';

export interface LivePosition extends LocationSource {
  isLocating: boolean;
  isDenied: boolean;
}

/** The latest of the periodic fixes and those that the member asked for. */
export function useLivePosition(): LivePosition {
  const { location } = useServices();
  const periodicResult = useLocationFix(true);
  const [result, setResult] = useState<LocationResult | null>(null);
  const [isRequesting, setIsRequesting] = useState(false);
  useEffect(() => setResult(periodicResult), [periodicResult]);

  return {
    recentFix: result?.status === 'located' ? result.fix : null,
    isLocating: isRequesting || result === null,
    isDenied: result?.status === 'denied',
    async requestFix() {
      setIsRequesting(true);
      const requestedResult = await location.getFix();
      setResult(requestedResult);
      setIsRequesting(false);
      return requestedResult;
    },
  };
}

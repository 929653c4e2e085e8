import { useEffect } from 'react';
import { useServices } from './contexts';

/** Call it in any component that can be the first on screen. */
export function useSplashHiding(): void {
  const { splash } = useServices();
  useEffect(() => {
    void splash.hideSplash();
  }, [splash]);
}

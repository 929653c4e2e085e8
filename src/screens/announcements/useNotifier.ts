import { useEffect } from 'react';
import { useMemberRuntime, useServices } from '../../hooks/contexts';
import { startNotifier } from '../../sync/notifier';

export function useNotifier(): void {
  const services = useServices();
  const runtime = useMemberRuntime();
  useEffect(() => startNotifier(services, runtime), [services, runtime]);
}

import { useCallback, useEffect, useState } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../services/permissions/permissions';
import { useServices } from './contexts';
import { useOnForeground } from './useOnForeground';

export interface Permission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Checks again on foreground, because the member may have been to Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, crashReports } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  const check = useCallback(() => {
    permissions.checkPermission(name).then(
      // Android's check never reports `blocked`, so it must not undo what a request found.
      checked =>
        setStatus(known =>
          known === 'blocked' && checked === 'requestable' ? known : checked,
        ),
      crashReports.recordError,
    );
  }, [permissions, crashReports, name]);
  useEffect(check, [check]);
  useOnForeground(check);

  return {
    status,
    async request() {
      const result = await permissions.requestPermission(name);
      setStatus(result);
      return result;
    },
    openSettings() {
      permissions.openSettings().catch(crashReports.recordError);
    },
  };
}

import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from '../../src/services/permissions/permissions';
import type { DeviceControls, DeviceState } from './device-controls';

function getStatus(state: DeviceState, name: PermissionName): PermissionStatus {
  if (state.unrequestedPermissions.includes(name)) {
    return 'requestable';
  }
  const isDenied = {
    camera: state.isCameraDenied,
    location: state.position === 'denied',
    notifications: false,
  }[name];
  return isDenied ? 'blocked' : 'granted';
}

export function createControlledPermissions(
  controls: DeviceControls,
  onOpenSettings: () => void = () => {},
): PermissionsService {
  return {
    checkPermission: async name => getStatus(controls.getState(), name),
    async requestPermission(name) {
      const { unrequestedPermissions } = controls.getState();
      controls.update({
        unrequestedPermissions: unrequestedPermissions.filter(
          otherName => otherName !== name,
        ),
      });
      return getStatus(controls.getState(), name);
    },
    openSettings: async () => onOpenSettings(),
  };
}

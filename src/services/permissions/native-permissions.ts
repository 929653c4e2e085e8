import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionsService, PermissionStatus } from './permissions';

function listNativePermissions(name: 'camera' | 'location'): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const isAndroid = Platform.OS === 'android';
  if (name === 'camera') {
    return [isAndroid ? ANDROID.CAMERA : IOS.CAMERA];
  }
  // Android 12 and later ignore a request for fine location alone.
  return isAndroid
    ? [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
    : [IOS.LOCATION_WHEN_IN_USE];
}

/** Returns the best of `statuses`, so approximate location counts as granted. */
function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

export function createNativePermissions(): PermissionsService {
  return {
    async checkPermission(name) {
      if (name === 'notifications') {
        const { status } = await checkNotifications();
        return combineStatuses([status]);
      }
      const statuses = await checkMultiple(listNativePermissions(name));
      return combineStatuses(Object.values(statuses));
    },

    async requestPermission(name) {
      if (name === 'notifications') {
        const { status } = await requestNotifications(['alert', 'sound']);
        return combineStatuses([status]);
      }
      const statuses = await requestMultiple(listNativePermissions(name));
      return combineStatuses(Object.values(statuses));
    },

    openSettings: () => openSettings('application'),
  };
}

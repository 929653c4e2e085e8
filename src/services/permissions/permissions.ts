export type PermissionName = 'camera' | 'location' | 'notifications';

/** `requestable`: the OS may still prompt. `blocked`: only Settings helps. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionsService {
  /** Android reports a blocked permission as `requestable` until a request. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

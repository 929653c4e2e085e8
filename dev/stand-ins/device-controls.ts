import type { PermissionName } from '../../src/services/permissions/permissions';
import { createObservable, type Observable } from './observable';

export type Position =
  'onSite' | 'away' | 'imprecise' | 'mocked' | 'unavailable' | 'denied';

export interface DeviceState {
  isAirplaneMode: boolean;
  position: Position;
  isCameraDenied: boolean;
  /** Permissions for which the OS has not shown its prompt yet. */
  unrequestedPermissions: PermissionName[];
  /** Read at launch. When false, a purchase activates its plan at once. */
  isInvoiceBilling: boolean;
}

/** The simulated conditions that the stand-ins read. */
export type DeviceControls = Observable<DeviceState>;

export function createDeviceControls(
  overrides: Partial<DeviceState> = {},
): DeviceControls {
  return createObservable<DeviceState>({
    isAirplaneMode: false,
    position: 'onSite',
    isCameraDenied: false,
    unrequestedPermissions: [],
    isInvoiceBilling: false,
    ...overrides,
  });
}

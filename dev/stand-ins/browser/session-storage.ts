/**
 * State of the simulated phone. `sessionStorage` survives a reload and is
 * separate for each tab, so two tabs are two phones.
 */
import { nanoid } from 'nanoid';
import type { KeychainService } from '../../../src/services/keychain/keychain';
import { createDeviceControls, type DeviceControls } from '../device-controls';

const DEVICE_ID_KEY = 'device-id';
const CONTROLS_KEY = 'device-controls';
const SECRET_KEY = 'keychain-secret';

export function getDeviceId(): string {
  const deviceId = sessionStorage.getItem(DEVICE_ID_KEY) ?? nanoid();
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function createPersistedControls(): DeviceControls {
  const controls = createDeviceControls(
    JSON.parse(sessionStorage.getItem(CONTROLS_KEY) ?? '{}'),
  );
  controls.subscribe(state =>
    sessionStorage.setItem(CONTROLS_KEY, JSON.stringify(state)),
  );
  return controls;
}

export const sessionKeychain: KeychainService = {
  readSecret: async () => sessionStorage.getItem(SECRET_KEY),
  writeSecret: async secret => sessionStorage.setItem(SECRET_KEY, secret),
  deleteSecret: async () => sessionStorage.removeItem(SECRET_KEY),
};

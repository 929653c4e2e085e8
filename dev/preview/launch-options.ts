import type { components } from '../../src/services/api/generated/schema';
import type { DeviceState } from '../stand-ins/device-controls';

/** Applied to the phone's storage once, before the app starts. */
export interface LaunchOptions {
  /** The body of a `POST /auth/login` response. */
  session?: components['schemas']['SessionResponse'];
  theme?: 'dark' | 'light';
  device?: Partial<DeviceState>;
}

const PARAMETER_NAME = 'launch';

export function getPhoneUrl(options: LaunchOptions): string {
  const query = new URLSearchParams({
    [PARAMETER_NAME]: JSON.stringify(options),
  });
  return `/phone.html?${query}`;
}

/** Removes the options from the URL, so that a reload keeps later changes. */
export function consumeLaunchOptions(): LaunchOptions {
  const json = new URLSearchParams(location.search).get(PARAMETER_NAME);
  history.replaceState(null, '', location.pathname);
  return JSON.parse(json ?? '{}');
}

import type { SubscriptionStatus } from '../../src/types/subscription';
import type { DeviceControls } from '../stand-ins/device-controls';
import type { Observable } from '../stand-ins/observable';
import type { NotificationTray } from '../stand-ins/recording-notifications';
import type { ShareHistory } from '../stand-ins/recording-share';
import type { LaunchOptions } from './launch-options';

/** What the phone page exposes to the preview's controls and to Playwright. */
export interface PhoneHandle {
  controls: DeviceControls;
  notificationTray: Observable<NotificationTray>;
  shareHistory: Observable<ShareHistory>;
  /** Counts the times that the app opened the OS settings. */
  osSettings: Observable<{ openCount: number }>;
  /** Delivers a `siteattest://` link to the running app. */
  openLink(link: string): void;
  restart(options: LaunchOptions): void;
  /** Acts on the company of the signed-in member. */
  setSubscriptionStatus(status: SubscriptionStatus): Promise<unknown>;
}

declare global {
  interface Window {
    phone: PhoneHandle;
  }
}

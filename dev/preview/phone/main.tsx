import { createRoot } from 'react-dom/client';
import { App } from '../../../App';
import { createServices } from '../../../src/services/create-services';
import {
  DEFAULT_PREFERENCES,
  openPreferencesFile,
} from '../../../src/services/preferences/preferences';
import { createBrowserDevice } from '../../stand-ins/browser/browser-device';
import {
  createControlledAdapter,
  createControlledSocketFactory,
} from '../../stand-ins/browser/controlled-network';
import { createPersistedControls } from '../../stand-ins/browser/session-storage';
import { createFakeBilling } from '../../stand-ins/fake-billing';
import { createObservable } from '../../stand-ins/observable';
import { API_URL } from '../api-url';
import { consumeLaunchOptions, getPhoneUrl } from '../launch-options';
import { SystemStatusBar } from './SystemStatusBar';

const controls = createPersistedControls();
const osSettings = createObservable({ openCount: 0 });
const device = createBrowserDevice({
  apiUrl: API_URL,
  controls,
  onOpenSettings: () =>
    osSettings.update({ openCount: osSettings.getState().openCount + 1 }),
});
const services = createServices(device, {
  adapter: createControlledAdapter(controls),
  createSocket: createControlledSocketFactory(controls),
});
const fakeBilling = createFakeBilling(services);

window.phone = {
  controls,
  osSettings,
  notificationTray: device.notifications.tray,
  shareHistory: device.share.history,
  openLink: device.notifications.pressLink,
  restart: options => location.replace(getPhoneUrl(options)),
  setSubscriptionStatus: fakeBilling.setStatus,
};

async function launchApp(): Promise<void> {
  const options = consumeLaunchOptions();
  controls.update(options.device ?? {});
  if (options.session) {
    await services.credentials.setSession(options.session);
  }
  if (options.theme) {
    const preferencesFile = openPreferencesFile(device.files);
    const preferences = (await preferencesFile.read()) ?? DEFAULT_PREFERENCES;
    await preferencesFile.write({ ...preferences, appearance: options.theme });
  }
  const billing = controls.getState().isInvoiceBilling
    ? services.billing
    : fakeBilling;
  createRoot(document.getElementById('root')!).render(
    <App services={{ ...services, billing }} />,
  );
}

createRoot(document.getElementById('status-bar')!).render(
  <SystemStatusBar controls={controls} />,
);
void launchApp();

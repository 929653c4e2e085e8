import { expect, type Page } from '@playwright/test';
import type {} from '../../dev/preview/phone-handle';
import type {
  DeviceState,
  Position,
} from '../../dev/stand-ins/device-controls';

/** Adds the simulated phone's controls to the page that shows the app. */
export function createPhone(page: Page) {
  function updateDevice(changes: Partial<DeviceState>) {
    return page.evaluate(state => window.phone.controls.update(state), changes);
  }

  function openLink(link: string) {
    return page.evaluate(url => window.phone.openLink(url), link);
  }

  function listNotifications() {
    return page.evaluate(() => window.phone.notificationTray.getState().shown);
  }

  async function waitForNotification(text: string | RegExp) {
    const findNotification = async () =>
      (await listNotifications()).find(({ title, body }) =>
        typeof text === 'string'
          ? `${title}\n${body}`.includes(text)
          : text.test(`${title}\n${body}`),
      );
    await expect.poll(findNotification, `a notification ${text}`).toBeDefined();
    return (await findNotification())!;
  }

  function getShareHistory() {
    return page.evaluate(() => window.phone.shareHistory.getState());
  }

  return Object.assign(page, {
    setAirplaneMode: (isAirplaneMode: boolean) =>
      updateDevice({ isAirplaneMode }),
    setPosition: (position: Position) => updateDevice({ position }),
    setCameraDenied: (isCameraDenied: boolean) =>
      updateDevice({ isCameraDenied }),
    openLink,
    listNotifications,
    waitForNotification,

    async tapNotification(text: string | RegExp) {
      await openLink((await waitForNotification(text)).link);
    },

    getSettingsOpenCount: () =>
      page.evaluate(() => window.phone.osSettings.getState().openCount),

    /** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
    async pickDateTime(value: string) {
      await page.getByTestId('picker-input').fill(value);
      await page.getByTestId('picker-footer').getByRole('button').click();
    },

    async waitForSharedText(index = 0) {
      const getText = async () => (await getShareHistory()).texts[index];
      await expect.poll(getText, 'a shared text').toBeDefined();
      return (await getText())!;
    },

    async waitForSharedFile(index = 0) {
      const getFile = async () => (await getShareHistory()).files[index];
      await expect.poll(getFile, 'a shared file').toBeDefined();
      const { uri, mimeType } = (await getFile())!;
      const bytes = await page.evaluate(
        async url => new Uint8Array(await (await fetch(url)).arrayBuffer()),
        uri,
      );
      const name = decodeURIComponent(new URL(uri).hash.slice(1));
      return { name, mimeType, content: Buffer.from(bytes) };
    },
  });
}

export type Phone = ReturnType<typeof createPhone>;

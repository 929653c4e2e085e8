import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Response,
} from '@playwright/test';
import {
  getPhoneUrl,
  type LaunchOptions,
} from '../../dev/preview/launch-options';
import { createCompany, type TestCompany } from './company';
import type { TestMember } from './member';
import { createPhone, type Phone } from './phone';

// Chromium logs every refused request, although the app handles these.
const HANDLED_REQUEST_ERROR =
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_)/;

interface PhoneOptions extends BrowserContextOptions {
  device?: LaunchOptions['device'];
}

interface Fixtures {
  company: TestCompany;
  /**
   * Opens the app on a new phone, signed out or signed in as `member`. With a
   * member and a connection, it resolves after the first pull.
   */
  openPhone(member?: TestMember, options?: PhoneOptions): Promise<Phone>;
}

async function isLastPullPage(response: Response): Promise<boolean> {
  const isPull = response.url().includes('/sync/pull');
  return isPull && !(await response.json()).hasMore;
}

export const test = baseTest.extend<Fixtures>({
  company: async ({}, provide) => provide(await createCompany()),

  openPhone: async ({ browser }, provide, { project }) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (member, { device, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        const text = message.text();
        if (message.type() === 'error' && !HANDLED_REQUEST_ERROR.test(text)) {
          errors.push(`${text} (${message.location().url})`);
        }
      });

      const theme = project.use.colorScheme === 'light' ? 'light' : undefined;
      const willPull = member !== undefined && !device?.isAirplaneMode;
      await Promise.all([
        willPull && page.waitForResponse(isLastPullPage, { timeout: 0 }),
        page.goto(getPhoneUrl({ session: member?.session, theme, device })),
      ]);
      await expect(page.locator('#splash')).toBeHidden();
      return createPhone(page);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'page and console errors').toEqual([]);
  },
});

export { expect };

import AxeBuilder from '@axe-core/playwright';
import type { Page, Request } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { DemoRole } from '../../dev/preview/demo-accounts';
import type { LaunchOptions } from '../../dev/preview/launch-options';
import { i18n } from '../../src/i18n/i18n';
import { test as baseTest, expect } from './fixtures';
import { buildFontScaleCss } from './font-scale';
import { signInDemoMember } from './member';
import type { Phone } from './phone';
import { holdRequests, refuseRoute } from './steps';

const IDLE_DURATION_MS = 500;
const IDLE_TIMEOUT_MS = 8000;

interface Fixtures {
  /** Translates into the language of the project's device locale. */
  t: TFunction;
  /** Opens the app as a member of the demo company, which all shots share. */
  openDemoPhone(
    role: DemoRole,
    device?: LaunchOptions['device'],
  ): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  t: ({ locale }, provide) =>
    provide(i18n.getFixedT(new Intl.Locale(locale ?? 'en').language)),
  openDemoPhone: ({ openPhone }, provide) =>
    provide(async (role, device) =>
      openPhone(await signInDemoMember(role), { device }),
    ),
});

function waitUntilDomIsIdle(page: Page): Promise<void> {
  return page.evaluate(
    ([idleDurationMs, timeoutMs]) =>
      new Promise<void>(resolve => {
        let timeoutId = setTimeout(resolve, idleDurationMs);
        new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(resolve, idleDurationMs);
        }).observe(document, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        setTimeout(resolve, timeoutMs);
      }),
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

async function listPhotoDownloads(page: Page): Promise<Request[]> {
  return (await page.requests()).filter(request =>
    request.url().includes('/photos/'),
  );
}

/** A finished download can start a queued one, so this repeats until none starts. */
async function waitUntilPhotosAreShown(page: Page): Promise<void> {
  const downloads = await listPhotoDownloads(page);
  await Promise.all(downloads.map(request => request.response()));
  await waitUntilDomIsIdle(page);
  if ((await listPhotoDownloads(page)).at(-1) !== downloads.at(-1)) {
    await waitUntilPhotosAreShown(page);
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Phones scroll by touch; this rule asks for keyboard focus on a scroll view.
    .disableRules('scrollable-region-focusable')
    // react-native-web removes the role of a modal that another modal covers.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

async function captureScaledText(
  page: Page,
  path: string,
  fontScale: number,
): Promise<void> {
  const content = await buildFontScaleCss(page, fontScale);
  // A mail or a server page has none of the app's text.
  if (content === '') {
    return;
  }
  const styleTag = await page.addStyleTag({ content });
  await waitUntilDomIsIdle(page);
  await page.screenshot({ path });
  await styleTag.evaluate((element: Element) => element.remove());
}

/**
 * Writes screenshots/<project>/<name>.png and checks the screen with axe. A project with a
 * `fontScale` in its metadata also writes screenshots/<project>-large-text/<name>.png.
 */
export async function capture(page: Page, name: string): Promise<void> {
  const { project } = test.info();
  await waitUntilPhotosAreShown(page);
  await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  expect
    .soft(await listSeriousViolations(page), `axe findings in ${name}`)
    .toEqual([]);
  if (project.metadata.fontScale) {
    await captureScaledText(
      page,
      `screenshots/${project.name}-large-text/${name}.png`,
      project.metadata.fontScale,
    );
  }
}

/** Captures `<name>-loading` and `<name>-error` of a screen that requests `url`. */
export async function captureQueryStates(
  phone: Phone,
  name: string,
  url: string,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const { failRequests } = await holdRequests(phone, url);
  await openScreen();
  await capture(phone, `${name}-loading`);
  await phone.route(url, route => refuseRoute(route, 429));
  await failRequests();
  await capture(phone, `${name}-error`);
}

export { expect };

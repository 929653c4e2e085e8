import type { Page } from '@playwright/test';
import { publicApi } from './support/api';
import { expect, test } from './support/fixtures';
import type { TestMember } from './support/member';

const APP_FRAME = 'iframe[title="SiteAttest"]';
const DESKTOP_VIEWPORT = { width: 1280, height: 920 };

test.use({ viewport: DESKTOP_VIEWPORT });

/** Signs in as the buttons for the demo roles do, and returns the app's frame. */
async function openPreview(page: Page, member: TestMember) {
  await page.goto('/');
  const app = page.frameLocator(APP_FRAME);
  await expect(page.getByRole('switch').first()).toBeAttached();
  await page.evaluate(
    session => window.frames[0].phone.restart({ session }),
    member.session,
  );
  await expect(app.getByRole('button', { name: /^Synced/ })).toBeVisible();
  return app;
}

test('keeps airplane mode and local data over a reload', async ({
  page,
  company,
}) => {
  const task = await company.addTask();
  const app = await openPreview(page, company.staff);
  await page.getByRole('switch', { name: 'Airplane mode' }).check();

  await page.reload();

  await expect(app.getByText(/^Offline/)).toBeVisible();
  await expect(app.getByText(task.title)).toBeVisible();
});

test('treats two tabs as two phones', async ({ context, page, company }) => {
  const staffApp = await openPreview(page, company.staff);
  const ownerApp = await openPreview(await context.newPage(), company.owner);

  await page.reload();

  await expect(ownerApp.getByRole('tab')).toHaveCount(6);
  await expect(staffApp.getByRole('tab')).toHaveCount(4);
});

test('opens the controls with one tap in a phone-sized window', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/');
  const airplaneSwitch = page.getByRole('switch', { name: 'Airplane mode' });
  await expect(airplaneSwitch).toBeHidden();

  await page.getByRole('button', { name: 'Preview controls' }).click();

  await expect(airplaneSwitch).toBeVisible();
});

test('opens the link of a caught mail in the app', async ({
  page,
  company,
}) => {
  const { email } = company.staff;
  await publicApi.post('/auth/magic', { email });
  await page.goto('/');
  await page.getByRole('button', { name: email }).click();

  await page
    .frameLocator('iframe[title="Message"]')
    .getByRole('link')
    .first()
    .click();

  await expect(
    page.frameLocator(APP_FRAME).getByText(/You.re signed in/),
  ).toBeVisible();
});

test('sets the subscription status of the signed-in company', async ({
  page,
  company,
}) => {
  const app = await openPreview(page, company.staff);

  await page.getByRole('button', { name: 'Expired' }).click();

  await expect(app.getByText(/read-only/i).first()).toBeVisible();
});

import { capture, expect, test } from '../support/screenshots';

test('preview', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 920 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Ana Ruiz' }).click();

  const app = page.frameLocator('iframe[title="SiteAttest"]');
  await expect(app.getByText('Level 2 kitchen').first()).toBeVisible();
  await capture(page, 'preview');
});

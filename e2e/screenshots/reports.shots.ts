import type { Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setSubscriptionStatus } from '../support/billing';
import type { Phone } from '../support/phone';
import {
  capture,
  captureQueryStates,
  expect,
  test,
} from '../support/screenshots';
import { openTab, pressButton, selectOption } from '../support/steps';

function openReports(phone: Phone, t: TFunction) {
  return openTab(phone, t('navigation.tabs.reports'));
}

function openPreviousMonth(phone: Phone) {
  const switcherLabel = phone.getByRole('heading', { name: /\d{4}$/ });
  return switcherLabel.locator('..').getByRole('button').first().click();
}

/** Leaves the next matching request unanswered until the test settles its route. */
function holdRequest(phone: Phone, urlPattern: string): Promise<Route> {
  return new Promise(resolve => phone.route(urlPattern, resolve, { times: 1 }));
}

async function scrollDown(phone: Phone, distancePx: number) {
  await phone.mouse.move(180, 320);
  await phone.mouse.wheel(0, distancePx);
}

test('monthly report', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openReports(phone, t);
  await openPreviousMonth(phone);
  await expect(phone.getByText(t('reports.chart.title'))).toBeVisible();
  await capture(phone, 'reports-month');

  await pressButton(phone, t('reports.allSites'));
  await capture(phone, 'reports-site-filter');
  await selectOption(phone, t('reports.allSites'));

  await scrollDown(phone, 600);
  await capture(phone, 'reports-by-site');
  await phone.getByText(t('reports.rows.byPerson')).click();
  await scrollDown(phone, 300);
  await capture(phone, 'reports-by-person');
});

test('payroll check and exports', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openReports(phone, t);
  const cardTitle = phone.getByText(t('reports.completeness.incompleteTitle'));
  await cardTitle.locator('..').getByRole('button').first().click();
  await capture(phone, 'reports-payroll-issue');
  await phone.keyboard.press('Escape');

  await pressButton(phone, t('reports.export.csv'));
  await capture(phone, 'reports-csv-sheet');
  await phone.keyboard.press('Escape');

  await pressButton(phone, t('reports.export.pdf'));
  await expect(phone.getByText(t('reports.export.share'))).toBeVisible({
    timeout: 30_000,
  });
  // Chromium's PDF viewer gives the page no signal that it has painted.
  await phone.waitForTimeout(12_000);
  await capture(phone, 'reports-pdf-preview');
});

test('export in progress, then interrupted', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  const heldRoute = holdRequest(phone, '**/reports/export*');
  await openReports(phone, t);
  await pressButton(phone, t('reports.export.pdf'));
  await capture(phone, 'reports-pdf-progress');

  await (await heldRoute).abort();
  await capture(phone, 'reports-pdf-offline');
});

test('report without an answer', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await captureQueryStates(phone, 'reports', '**/reports/summary*', () =>
    openReports(phone, t),
  );

  await phone.setAirplaneMode(true);
  await capture(phone, 'reports-offline');
});

test('report loaded before going offline', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await openReports(phone, t);
  await expect(phone.getByText(t('reports.chart.title'))).toBeVisible();
  await phone.setAirplaneMode(true);
  await capture(phone, 'reports-offline-loaded');
});

test('empty month and client proof', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager);
  await openReports(phone, t);
  await expect(phone.getByText(t('reports.emptyTitle'))).toBeVisible();
  await capture(phone, 'reports-empty');

  await pressButton(phone, t('reports.proof.title'));
  await capture(phone, 'reports-proof');

  await pressButton(phone, t('reports.proof.shareLink'));
  await phone.waitForSharedText();
  await scrollDown(phone, 600);
  await capture(phone, 'reports-proof-link');

  await pressButton(
    phone,
    t('reports.proof.revokeLabel', { site: company.site.name }),
  );
  await capture(phone, 'reports-proof-revoke');
  await pressButton(phone, t('common.cancel'));

  await pressButton(phone, t('reports.proof.startDate'));
  await phone.pickDateTime('2025-01-01');
  await phone.setAirplaneMode(true);
  await capture(phone, 'reports-proof-invalid-offline');
});

test('client proof while read-only', async ({ company, openPhone, t }) => {
  await setSubscriptionStatus(company, 'expired');
  const phone = await openPhone(company.manager);
  await openReports(phone, t);
  await pressButton(phone, t('reports.proof.title'));
  await scrollDown(phone, 600);
  await capture(phone, 'reports-proof-read-only');
});

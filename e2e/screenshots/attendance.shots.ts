import { randomUUID } from 'node:crypto';
import type { TFunction } from 'i18next';
import { addCheckIn, getTimeAgo } from '../attendance-data';
import { setSubscriptionStatus } from '../support/billing';
import type { Phone } from '../support/phone';
import { capture, expect, test } from '../support/screenshots';
import {
  holdRequests,
  openTab,
  pressButton,
  pressExactButton,
  selectOption,
} from '../support/steps';

function openCheckIn(phone: Phone, t: TFunction) {
  return openTab(phone, t('navigation.tabs.checkIn'));
}

test('check-in and my hours', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('staff');
  await openCheckIn(phone, t);
  await capture(phone, 'check-in-checked-in');
  await pressButton(phone, t('checkIn.figures.elapsed'));
  await capture(phone, 'check-in-shifts');
  await pressButton(phone, t('common.close'));
  await pressButton(phone, t('checkIn.figures.myHours'));
  await capture(phone, 'attendance-my-hours');
  await phone.setAirplaneMode(true);
  await phone
    .getByRole('button')
    .filter({ hasText: /^\p{L}{3}$/u })
    .first()
    .click();
  await capture(phone, 'attendance-my-hours-offline');
});

test('check-in location states', async ({ company, openPhone, t }) => {
  await company.addSite({
    name: 'Northgate Clinic',
    lat: 40.73,
    memberIds: [company.staff.id],
  });
  const phone = await openPhone(company.staff, {
    device: { unrequestedPermissions: ['location'] },
  });
  await openCheckIn(phone, t);
  await capture(phone, 'check-in-primer');
  await pressButton(phone, t('common.continue'));
  await capture(phone, 'check-in-ready');
  await pressButton(phone, t('checkIn.change'));
  await capture(phone, 'check-in-sites');
  await phone.getByRole('radio').first().click();
  await phone.setAirplaneMode(true);
  await phone.setPosition('away');
  await pressExactButton(phone, t('checkIn.checkIn'));
  await expect(
    phone.getByRole('button', { name: t('checkIn.checkOut') }),
  ).toBeEnabled();
  await capture(phone, 'check-in-outside-offline');
  await phone.setPosition('denied');
  await pressButton(phone, t('checkIn.checkOut'));
  await capture(phone, 'check-in-denied-prompt');
  await pressButton(phone, t('common.notNow'));
  await capture(phone, 'check-in-denied');
});

test('forgotten check-out', async ({ company, openPhone, t }) => {
  await addCheckIn(company, getTimeAgo(20));
  const phone = await openPhone(company.staff);
  await openCheckIn(phone, t);
  await capture(phone, 'check-in-forgotten');
});

test('no sites', async ({ company, openPhone, t }) => {
  const staffPhone = await openPhone(
    await company.addMember('Luis Vega', 'staff', []),
  );
  await openCheckIn(staffPhone, t);
  await capture(staffPhone, 'check-in-empty');
  const phone = await openPhone(
    await company.addMember('Sam Okafor', 'manager', []),
  );
  await openTab(phone, t('navigation.tabs.sites'));
  await capture(phone, 'sites-empty');
  await pressButton(phone, t('sites.empty.action'));
  await pressButton(phone, t('sites.editor.save'));
  await capture(phone, 'sites-editor-errors');
});

test('sites', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openTab(phone, t('navigation.tabs.sites'));
  await capture(phone, 'sites-live');
  await pressButton(phone, 'Elm Street School');
  await capture(phone, 'sites-detail');
  await phone.getByText(t('sites.detail.people')).scrollIntoViewIfNeeded();
  await capture(phone, 'sites-detail-end');
  await pressButton(phone, t('sites.detail.edit'));
  await capture(phone, 'sites-editor');
  await pressButton(phone, t('sites.archiving.button.archive'));
  await capture(phone, 'sites-archive');
});

test('attendance', async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('owner');
  await openTab(phone, t('navigation.tabs.sites'));
  await selectOption(phone, t('sites.segments.attendance'));
  await capture(phone, 'attendance-day');
  await pressButton(phone, t('attendance.day.byPerson'));
  await capture(phone, 'attendance-people');
  await pressButton(phone, t('common.close'));
  await pressButton(phone, t('sites.add.attendance'));
  await capture(phone, 'attendance-manual-entry');
  await pressButton(phone, t('common.back'));
  await phone
    .getByRole('button', { name: /\d.*confirm/ })
    .first()
    .click();
  await capture(phone, 'attendance-unconfirmed');
  await pressButton(phone, t('attendance.status.unconfirmed'));
  await capture(phone, 'attendance-detail');
  await pressButton(phone, t('attendance.detail.confirm'));
  await capture(phone, 'attendance-correction');
});

test("a Manager's check-in", async ({ openDemoPhone, t }) => {
  const phone = await openDemoPhone('manager');
  await pressExactButton(phone, t('checkIn.header.checkIn'));
  await capture(phone, 'check-in-manager');
});

test('check-in without shifts, then read-only', async ({
  company,
  openPhone,
  t,
}) => {
  const phone = await openPhone(company.staff);
  await openCheckIn(phone, t);
  await pressButton(phone, t('checkIn.figures.myShifts'));
  await capture(phone, 'check-in-shifts-empty');
  await pressButton(phone, t('common.close'));
  await setSubscriptionStatus(company, 'expired');
  await expect(phone.getByText(t('checkIn.readOnly'))).toBeVisible();
  await capture(phone, 'check-in-read-only');
});

test('attendance without check-ins', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager);
  const { failRequests } = await holdRequests(phone, '**/check-ins?*');
  await openTab(phone, t('navigation.tabs.sites'));
  await selectOption(phone, t('sites.segments.attendance'));
  await capture(phone, 'attendance-day-loading');
  await failRequests();
  await capture(phone, 'attendance-day-error');
  await phone.unrouteAll();
  await pressButton(phone, t('common.retry'));
  await expect(phone.getByText(t('attendance.day.emptyTitle'))).toBeVisible();
  await capture(phone, 'attendance-day-empty');
});

test('site states', async ({ company, openPhone, t }) => {
  const phone = await openPhone(company.manager, {
    device: { position: 'denied' },
  });
  await phone.openLink(`siteattest://sites/${randomUUID()}`);
  await capture(phone, 'sites-not-found');
  await pressButton(phone, t('common.back'));
  await openTab(phone, t('navigation.tabs.sites'));
  await pressButton(phone, t('sites.add.sites'));
  await pressButton(phone, t('sites.editor.useLocation'));
  await capture(phone, 'sites-editor-location-denied');
  await setSubscriptionStatus(company, 'expired');
  await expect(
    phone.getByRole('button', { name: t('sites.editor.save') }),
  ).toBeHidden();
  await capture(phone, 'sites-editor-read-only');
});
